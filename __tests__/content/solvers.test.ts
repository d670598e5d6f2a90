/** @jest-environment node */
import fs from 'node:fs';
import { loadCompetitions } from '../../scripts/content/load/loadCompetitions';
import { loadProblemFiles } from '../../scripts/content/load/loadProblemFiles';
import {
  getMirroredPath,
  listSolverPaths,
} from '../../scripts/content/verify/solverFiles';
import {
  countInspections,
  listDisagreements,
} from '../../scripts/content/verify/verifyFiles';

const files = loadProblemFiles();
const trackIds = loadCompetitions().tracks.map(track => track.id);

test.each(trackIds)(
  'an independent solver confirms every key of %s',
  trackId => {
    const trackFiles = files.filter(file => file.trackId === trackId);

    expect(trackFiles.flatMap(listDisagreements)).toEqual([]);
  },
);

test('every solver file mirrors a problem file', () => {
  const orphanPaths = listSolverPaths().filter(
    solverPath => !fs.existsSync(getMirroredPath(solverPath, 'problems')),
  );

  expect(orphanPaths).toEqual([]);
});

test('at most a tenth of the bank is solved by inspection', () => {
  const problemCount = files.flatMap(file => file.problems).length;

  expect(countInspections(files)).toBeLessThanOrEqual(problemCount / 10);
});
