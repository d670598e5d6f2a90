import { getProblem, getProblemSummary } from '../../src/catalog/problems';

const deprecatedRecords = new Set<{ deprecated?: boolean }>();

/** Marks the catalog's problem `problemId` as deprecated until the current test ends. */
export function deprecateProblem(problemId: string): void {
  for (const record of [getProblem(problemId), getProblemSummary(problemId)]) {
    record.deprecated = true;
    deprecatedRecords.add(record);
  }
}

afterEach(() => {
  deprecatedRecords.forEach(record => delete record.deprecated);
  deprecatedRecords.clear();
});
