import fs from 'node:fs';
import path from 'node:path';
import { compileCatalog } from '../../scripts/content/compile/compileCatalog';
import { decodeFigureSet } from '../../src/catalog/figureSets';
import { serializeCatalog } from '../../scripts/content/compile/serializeCatalog';
import { writeOutputFiles } from '../../scripts/content/compile/writeOutputFiles';
import {
  buildContent,
  buildLessonFile,
  buildProblem,
  buildProblemFile,
  createTemporaryDirectory,
  FIGURE,
} from '../content/lint/fixtures';

const TRACK_ID = 'amc8-6-10';
const MODULE_PATH = `modules/problems/${TRACK_ID}.ts`;
const NON_ASCII_STEM = 'Zoë\'s "pie" is $\\frac{1}{2}$ × π.';
const OUTPUT_DIRECTORY = createTemporaryDirectory();

function compileProblem(overrides) {
  const problemFiles = [buildProblemFile([buildProblem(overrides)])];
  return compileCatalog(buildContent({ problemFiles }));
}

test('the index has a summary of each problem, without text', () => {
  expect(compileProblem({}).index.problems).toEqual([
    {
      id: 'amc8-6-10-0042',
      trackId: TRACK_ID,
      difficulty: 2,
      concept: 'casework',
      skill: 'counting',
    },
  ]);
});

test('a figure is replaced by its id in the group of its track', () => {
  const catalog = compileProblem({ figure: FIGURE });
  const [problem] = catalog.problemsByTrackId[TRACK_ID];

  expect(
    decodeFigureSet(catalog.figureGroups[TRACK_ID][problem.id])[problem.figure]
      .altText,
  ).toBe(FIGURE.altText);
});

test('a picture choice takes its altText from its description', () => {
  const catalog = compileProblem({ choiceFigures: Array(5).fill(FIGURE) });
  const [problem] = catalog.problemsByTrackId[TRACK_ID];

  expect(
    problem.choiceFigures.map(
      id =>
        decodeFigureSet(catalog.figureGroups[TRACK_ID][problem.id])[id].altText,
    ),
  ).toEqual(problem.choices);
});

test('a lesson is merged with its curriculum entry', () => {
  const lessonFile = buildLessonFile();

  const catalog = compileCatalog(buildContent({ lessonFiles: [lessonFile] }));

  expect(catalog.concepts).toMatchObject([
    {
      id: 'clocks-and-time',
      skill: 'number_sense',
      body: lessonFile.lesson.body,
    },
  ]);
});

test('a track without problems is written as an empty array', () => {
  expect(serializeCatalog(compileProblem({}))).toContainEqual({
    relativePath: 'problems/moems-e.json',
    content: '[]',
  });
});

test('a generated module contains only ASCII', () => {
  const files = serializeCatalog(compileProblem({ stem: NON_ASCII_STEM }));

  expect(files.find(file => file.relativePath === MODULE_PATH).content).toMatch(
    /^[\n -~]+$/,
  );
});

test('a generated module returns the original text', () => {
  writeOutputFiles(
    OUTPUT_DIRECTORY,
    serializeCatalog(compileProblem({ stem: NON_ASCII_STEM })),
  );

  const { loadData } = require(path.join(OUTPUT_DIRECTORY, MODULE_PATH));

  expect(loadData()[0].stem).toBe(NON_ASCII_STEM);
});

test('an unchanged file is not written again', () => {
  const filePath = path.join(OUTPUT_DIRECTORY, 'unchanged.json');
  fs.writeFileSync(filePath, '[]');
  fs.utimesSync(filePath, 0, 0);

  writeOutputFiles(OUTPUT_DIRECTORY, [
    { relativePath: 'unchanged.json', content: '[]' },
  ]);

  expect(fs.statSync(filePath).mtimeMs).toBe(0);
});
