import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getBaseName } from '../load/contentPaths';
import { loadProblemFiles } from '../load/loadProblemFiles';
import { buildProblemCard, hasPicture } from '../sheets/cards';
import { writeSheets } from '../sheets/writeSheets';
import { selectGivens, serializeGivens } from '../verify/problemGivens';
import { runCommand } from '../verify/runCommand';

const USAGE = 'Usage: content:export -- <problem files…> --output <directory>';

runCommand(async () => {
  const { values, positionals: filePaths } = parseArgs({
    options: { output: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.output || filePaths.length === 0) {
    throw new Error(USAGE);
  }
  const files = loadProblemFiles(filePaths);
  fs.mkdirSync(values.output, { recursive: true });
  for (const { filePath, trackId, problems } of files) {
    const outputPath = path.join(
      values.output,
      `${trackId}.${getBaseName(filePath)}.yaml`,
    );
    fs.writeFileSync(outputPath, serializeGivens(problems));
    console.log(`${outputPath}: ${problems.length} problems`);
  }
  const cards = files
    .flatMap(file => file.problems)
    .map(selectGivens)
    .filter(hasPicture)
    .map(buildProblemCard);
  await writeSheets(cards, values.output);
});
