import path from 'node:path';
import { compileAppInfo } from '../compile/compileAppInfo';
import { compileArt } from '../compile/compileArt';
import { compileCatalog } from '../compile/compileCatalog';
import { serializeCatalog } from '../compile/serializeCatalog';
import { writeOutputFiles } from '../compile/writeOutputFiles';
import { findBankErrors } from '../lint/bankRules';
import { findContentErrors } from '../lint/findContentErrors';
import { reportErrors } from '../load/contentErrors';
import { PROJECT_DIRECTORY } from '../load/contentPaths';
import { loadContent } from '../load/loadContent';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/catalog/generated');

function buildContent(): void {
  const { content, errors: schemaErrors } = loadContent();
  const errors = [
    ...schemaErrors,
    ...findContentErrors(content),
    ...findBankErrors(content),
  ];
  if (errors.length > 0) {
    reportErrors(errors);
    return;
  }
  const catalog = compileCatalog(content);
  writeOutputFiles(OUTPUT_DIRECTORY, [
    ...serializeCatalog(catalog),
    compileArt(),
    ...compileAppInfo(),
  ]);
  console.log(
    `Compiled ${catalog.index.problems.length} problems and ${catalog.concepts.length} lessons.`,
  );
}

buildContent();
