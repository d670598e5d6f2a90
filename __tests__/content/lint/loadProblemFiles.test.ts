import fs from 'node:fs';
import path from 'node:path';
import {
  loadProblemFiles,
  parseProblemFiles,
} from '../../../scripts/content/load/loadProblemFiles';
import { buildProblem, createTemporaryDirectory } from './fixtures';

const DIRECTORY = createTemporaryDirectory();
const INVALID_PROBLEM = buildProblem({
  id: 'amc8-6-10-0043',
  solutionSteps: ['Count.', 10],
});

function writeProblemFile(source) {
  const filePath = path.join(DIRECTORY, 'amc8-6-10', 'counting.yaml');
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, source);
  return filePath;
}

test('takes the track id from the directory name', () => {
  const filePath = writeProblemFile(JSON.stringify([buildProblem()]));

  expect(loadProblemFiles([filePath])).toEqual([
    { filePath, trackId: 'amc8-6-10', problems: [buildProblem()] },
  ]);
});

test('a schema error names its file, id and field', () => {
  const filePath = writeProblemFile(JSON.stringify([INVALID_PROBLEM]));

  expect(() => loadProblemFiles([filePath])).toThrow(
    'counting.yaml: amc8-6-10-0043: solutionSteps[1]: expected a string',
  );
});

test('keeps the valid problems of a file that has an invalid one', () => {
  const filePath = writeProblemFile(
    JSON.stringify([INVALID_PROBLEM, buildProblem()]),
  );

  expect(parseProblemFiles([filePath]).files[0].problems).toEqual([
    buildProblem(),
  ]);
});

test('a syntax error names its line', () => {
  const filePath = writeProblemFile('- id: first\n  hint: Add: then halve\n');

  expect(() => loadProblemFiles([filePath])).toThrow('at line 2');
});

test('reports unquoted text that starts with an asterisk, which YAML reads as an alias', () => {
  const filePath = writeProblemFile('- hint: **Count**\n');

  expect(parseProblemFiles([filePath]).errors).toMatchObject([{ filePath }]);
});
