import { parseArgs } from 'node:util';
import { isLessonPath } from '../load/contentPaths';
import { loadLessonFiles } from '../load/loadLessonFiles';
import { loadProblemFiles } from '../load/loadProblemFiles';
import {
  buildLessonCards,
  buildProblemCard,
  hasPicture,
  type Card,
} from '../sheets/cards';
import { writeSheets } from '../sheets/writeSheets';
import { runCommand } from '../verify/runCommand';

const USAGE =
  'Usage: content:sheets -- <problem or lesson files…> --output <directory> [--ids a,b] [--all]';

function loadCards(filePath: string, includeTextOnly: boolean): Card[] {
  if (isLessonPath(filePath)) {
    return loadLessonFiles([filePath]).flatMap(buildLessonCards);
  }
  return loadProblemFiles([filePath])
    .flatMap(file => file.problems)
    .filter(problem => includeTextOnly || hasPicture(problem))
    .map(buildProblemCard);
}

runCommand(async () => {
  const { values, positionals: filePaths } = parseArgs({
    options: {
      output: { type: 'string' },
      ids: { type: 'string' },
      all: { type: 'boolean' },
    },
    allowPositionals: true,
  });
  if (!values.output || filePaths.length === 0) {
    throw new Error(USAGE);
  }
  const ids = values.ids?.split(',');
  const cards = filePaths.flatMap(filePath =>
    loadCards(filePath, Boolean(values.all || ids)),
  );
  const unknownIds = (ids ?? []).filter(
    id => !cards.some(card => card.id === id),
  );
  if (unknownIds.length > 0) {
    throw new Error(`The files do not contain --ids ${unknownIds.join(',')}`);
  }
  await writeSheets(
    ids ? cards.filter(card => ids.includes(card.id)) : cards,
    values.output,
  );
});
