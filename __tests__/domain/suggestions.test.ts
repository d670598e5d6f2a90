import { getTrack, TRACKS } from '../../src/catalog/tracks';
import {
  suggestFirstLessonId,
  suggestNextTrack,
} from '../../src/domain/suggestions';

test('the next track is the following one of the same competition', () => {
  expect(suggestNextTrack(getTrack('kangaroo-3'), TRACKS).id).toBe(
    'kangaroo-4',
  );
});

test('after the last track, another competition of the same grade is suggested', () => {
  expect(suggestNextTrack(getTrack('amc8-16-25'), TRACKS).id).toBe(
    'math-league-6-8',
  );
});

test.each([
  ['is the first for the grades', [], 'ratios'],
  ['skips a completed lesson', ['ratios'], 'primes'],
  ['starts over once all are completed', ['ratios', 'primes'], 'ratios'],
])('the suggested lesson %s', (_behavior, completedIds, expectedId) => {
  const concepts = [
    { id: 'counting', minGrade: 1, maxGrade: 3 },
    { id: 'ratios', minGrade: 6, maxGrade: 8 },
    { id: 'primes', minGrade: 4, maxGrade: 8 },
  ];
  expect(
    suggestFirstLessonId(
      concepts,
      { minGrade: 5, maxGrade: 6 },
      new Set(completedIds),
    ),
  ).toBe(expectedId);
});

test('a first lesson reaches the top grade of the track', () => {
  const lessons = [
    { id: 'adding', minGrade: 1, maxGrade: 4 },
    { id: 'factors', minGrade: 4, maxGrade: 8 },
  ];

  expect(
    suggestFirstLessonId(lessons, { minGrade: 4, maxGrade: 6 }, new Set()),
  ).toBe('factors');
});
