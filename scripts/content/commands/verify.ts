import { parseArgs } from 'node:util';
import { loadProblemFiles } from '../load/loadProblemFiles';
import { runCommand } from '../verify/runCommand';
import { countInspections, listDisagreements } from '../verify/verifyFiles';

// Usage: content:verify -- [problem files…]

runCommand(() => {
  const { positionals: filePaths } = parseArgs({ allowPositionals: true });
  const files = loadProblemFiles(filePaths.length > 0 ? filePaths : undefined);
  const disagreements = files.flatMap(listDisagreements);
  const problemCount = files.flatMap(file => file.problems).length;
  disagreements.forEach(disagreement => console.log(disagreement));
  console.log(
    `Problems: ${problemCount}, by inspection: ${countInspections(files)}, disagreements: ${disagreements.length}`,
  );
  process.exitCode = disagreements.length > 0 ? 1 : 0;
});
