import fs from 'node:fs';
import { parseArgs } from 'node:util';
import { findBankErrors } from '../lint/bankRules';
import { findContentErrors } from '../lint/findContentErrors';
import { summarizeContent } from '../lint/report';
import { reportErrors, type ContentError } from '../load/contentErrors';
import {
  getContentKey,
  isLessonPath,
  LESSONS_DIRECTORY,
  listYamlFiles,
  PROBLEMS_DIRECTORY,
} from '../load/contentPaths';
import { loadContent } from '../load/loadContent';
import { parseProblemFiles } from '../load/loadProblemFiles';

// Usage: content:check [--bank] [file or directory…]
// Without paths, checks all of content/. With --bank, checks content/ with the
// given files in place of their namesakes, and also applies the whole-bank rules.

function expandPath(inputPath: string): string[] {
  return fs.statSync(inputPath).isDirectory()
    ? listYamlFiles(inputPath)
    : [inputPath];
}

function listBankPaths(draftPaths: readonly string[]): string[] {
  const draftKeys = draftPaths.map(getContentKey);
  const retainedPaths = [PROBLEMS_DIRECTORY, LESSONS_DIRECTORY]
    .flatMap(listYamlFiles)
    .filter(filePath => !draftKeys.includes(getContentKey(filePath)));
  return [...retainedPaths, ...draftPaths];
}

function checkPaths(
  inputPaths: readonly string[],
  includeBankRules: boolean,
): ContentError[] {
  const missingPaths = inputPaths.filter(
    inputPath => !fs.existsSync(inputPath),
  );
  if (missingPaths.length > 0) {
    return missingPaths.map(filePath => ({
      filePath,
      field: '',
      message: 'does not exist',
    }));
  }

  const draftPaths = inputPaths.flatMap(expandPath);
  const isWholeBank = includeBankRules || inputPaths.length === 0;
  const filePaths = isWholeBank ? listBankPaths(draftPaths) : draftPaths;
  const problemPaths = filePaths.filter(filePath => !isLessonPath(filePath));
  const { content, errors } = loadContent(
    problemPaths,
    filePaths.filter(isLessonPath),
  );
  const needsComparison = !isWholeBank && problemPaths.length > 0;

  summarizeContent(content).forEach(line => console.log(line));
  return [
    ...errors,
    ...findContentErrors(
      content,
      needsComparison ? parseProblemFiles().files : [],
    ),
    ...(includeBankRules ? findBankErrors(content) : []),
  ];
}

const { values, positionals } = parseArgs({
  options: { bank: { type: 'boolean', default: false } },
  allowPositionals: true,
});
reportErrors(checkPaths(positionals, values.bank));
