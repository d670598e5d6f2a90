import { findContentErrors } from '../../../scripts/content/lint/findContentErrors';
import { buildContent, buildProblem, buildProblemFile } from './fixtures';

const BANK_PROBLEM = buildProblem();
const DISTINCT_PROBLEM = buildProblem({
  id: 'amc8-6-10-0043',
  stem: 'How many pairs remain?',
  hint: 'Start with all pairs.',
  conceptApplication: 'Subtracting replaced a long list.',
});

function lintDraft(problem, fileName = 'counting-cases.yaml') {
  const draftFile = buildProblemFile(
    [problem],
    `/drafts/amc8-6-10/${fileName}`,
  );
  return findContentErrors(buildContent({ problemFiles: [draftFile] }), [
    buildProblemFile([BANK_PROBLEM]),
  ]);
}

test('accepts a draft that differs from the bank', () => {
  expect(lintDraft(DISTINCT_PROBLEM)).toEqual([]);
});

test.each(['id', 'stem', 'hint', 'conceptApplication'])(
  'reports a repeated %s on the draft only',
  field => {
    const errors = lintDraft({
      ...DISTINCT_PROBLEM,
      [field]: BANK_PROBLEM[field],
    });

    expect(errors).toMatchObject([
      { filePath: '/drafts/amc8-6-10/counting-cases.yaml', field },
    ]);
  },
);

test('a draft replaces the file with the same directory and name', () => {
  expect(lintDraft(BANK_PROBLEM, 'counting.yaml')).toEqual([]);
});

test('rejects an undefined prerequisite', () => {
  const curriculum = [
    { ...buildContent().curriculum[0], prerequisiteIds: ['calculus'] },
  ];

  expect(findContentErrors(buildContent({ curriculum }))).toMatchObject([
    { field: 'prerequisiteIds' },
  ]);
});
