import {
  COMPETITIONS,
  getCompetition,
  getTrack,
  listTracks,
} from '../../src/catalog/tracks';
import { COMPETITION_IDS } from '../../src/types/content';

test('lists the four competitions', () => {
  expect(COMPETITIONS.map(({ id }) => id)).toEqual(COMPETITION_IDS);
});

test.each([
  ['amc8', 4],
  ['math-league', 2],
  ['moems', 2],
  ['math-kangaroo', 8],
])('%s has %i tracks', (competitionId, trackCount) => {
  expect(listTracks(competitionId)).toHaveLength(trackCount);
});

test('MOEMS answers are numeric', () => {
  expect(getCompetition('moems').answerFormat).toBe('numeric');
});

test.each([
  ['amc8-1-5', 25, 40],
  ['math-league-4-5', 30, 30],
  ['math-league-6-8', 35, 30],
  ['moems-e', 5, 30],
  ['kangaroo-2', 24, 75],
  ['kangaroo-3', 30, 75],
])(
  'a mock test of %s has %i questions in %i minutes',
  (trackId, mockQuestionCount, mockMinutes) => {
    expect(getTrack(trackId)).toMatchObject({ mockQuestionCount, mockMinutes });
  },
);

test.each(listTracks('math-kangaroo'))(
  '$id weights its thirds 3, 4 and 5',
  track => {
    const expectedWeights = [3, 4, 5].flatMap(weight =>
      Array(track.mockQuestionCount / 3).fill(weight),
    );

    expect(track.scoring.weightsByIndex).toEqual(expectedWeights);
  },
);

test('an unknown track id throws a RangeError', () => {
  expect(() => getTrack('amc10')).toThrow(RangeError);
});
