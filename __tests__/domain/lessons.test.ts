import { CONCEPT_SUMMARIES } from '../../src/catalog/concepts';
import { chooseGradeBand, getLessonContent } from '../../src/domain/lessons';
import { searchLessons } from '../../src/domain/lessonSearch';

const buildGrades = ([minGrade, maxGrade]) => ({ minGrade, maxGrade });

test.each([
  [[1, 8], [2, 2], '1-2'],
  [[1, 8], [5, 6], '3-5'],
  [[1, 3], [8, 8], '3-5'],
  [[6, 8], [1, 1], '6-8'],
])(
  'a lesson for grades %j opens for a track of grades %j in band %s',
  (conceptGrades, trackGrades, expectedBand) => {
    expect(
      chooseGradeBand(buildGrades(conceptGrades), buildGrades(trackGrades)),
    ).toBe(expectedBand);
  },
);

describe('a beginner lesson', () => {
  const concept = { beginnerBody: 'One.\n\nTwo.\n\nThree.', examples: [] };

  test('puts its figure after the first paragraph', () => {
    expect(
      getLessonContent({ ...concept, beginnerFigure: 'figure' }, '1-2'),
    ).toMatchObject({ introduction: 'One.', figureCaption: 'Two.\n\nThree.' });
  });

  test('keeps its text together if it has no figure', () => {
    expect(getLessonContent(concept, '1-2').introduction).toBe(
      concept.beginnerBody,
    );
  });
});

describe('searchLessons', () => {
  test.each([
    ['  COINS ', 'money'],
    ['pythag', 'pythagorean-theorem'],
    ['diagrams venn', 'venn-diagrams'],
    ['Périmeter?', 'perimeter'],
    ['palindrome', 'digit-counting'],
    ['lcm', 'gcf-and-lcm'],
  ])('for the query "%s" ranks %s first', (query, expectedId) => {
    expect(searchLessons(CONCEPT_SUMMARIES, query)[0].id).toBe(expectedId);
  });

  test('returns every lesson for a blank query', () => {
    expect(searchLessons(CONCEPT_SUMMARIES, '  ')).toEqual(CONCEPT_SUMMARIES);
  });

  test('does not treat the query as a pattern', () => {
    expect(searchLessons(CONCEPT_SUMMARIES, '.*')).toEqual([]);
  });
});
