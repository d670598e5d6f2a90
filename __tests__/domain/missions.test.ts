import fc from 'fast-check';
import { drawProblems } from '../../src/domain/decks';
import {
  advanceMission,
  createMission,
  isAtCycleEnd,
  needsRedraw,
  redrawMission,
} from '../../src/domain/missions';
import { buildDeckSource } from '../support/records';

const MISSION_KEY = { competitionId: 'amc8', date: '2027-01-09' };
const firstSource = buildDeckSource(10, 1, 'first');
const secondSource = buildDeckSource(10, 1, 'second');

/** Creates a mission from a deck that has already served `drawnCount` problems. */
function startMission({
  drawnCount = 0,
  answers = [],
  source = firstSource,
} = {}) {
  const { deck } = drawProblems(undefined, source, drawnCount);
  const { mission, changedDecks } = createMission(MISSION_KEY, [deck], source);
  return {
    mission: answers.reduce(advanceMission, mission),
    deck: changedDecks[0],
  };
}

test('a mission presents its easiest problem first', () => {
  const difficulties = startMission().mission.problemIds.map(
    problemId =>
      firstSource.problems.find(({ id }) => id === problemId).difficulty,
  );
  expect(difficulties).toEqual([1, 2, 3, 4, 5]);
});

test('a mission is open after four answers', () => {
  expect(
    startMission({ answers: [true, true, true, true] }).mission.status,
  ).toBe('open');
});

test('a mission is done after five answers, correct or not', () => {
  const { mission } = startMission({
    answers: [true, false, true, false, true],
  });
  expect(mission).toMatchObject({
    status: 'done',
    answeredCount: 5,
    correctCount: 3,
  });
});

test('a redraw replaces only the unanswered problems', () => {
  const { mission, deck } = startMission({ answers: [true, false, true] });
  const redrawn = redrawMission(mission, [deck], secondSource).mission;
  const secondTrackId = expect.stringMatching(/^second/);
  expect(redrawn.problemIds).toEqual([
    ...mission.problemIds.slice(0, 3),
    secondTrackId,
    secondTrackId,
  ]);
});

test('a redraw returns the replaced problems to their deck', () => {
  const { mission, deck } = startMission({ answers: [true, false] });
  const [{ order, cursor }] = redrawMission(
    mission,
    [deck],
    secondSource,
  ).changedDecks;
  expect(order.slice(0, cursor).sort()).toEqual(
    mission.problemIds.slice(0, 2).sort(),
  );
});

test('a redraw never repeats an answered problem, wherever the deck has moved since', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.nat(10),
      fc.nat(10),
      fc.array(fc.boolean(), { maxLength: 4 }),
      (seed, drawnCount, laterCount, answers) => {
        const source = { ...firstSource, seed };
        const { mission, deck } = startMission({ drawnCount, answers, source });
        const laterDeck = drawProblems(deck, source, laterCount).deck;
        const { problemIds } = redrawMission(
          mission,
          [laterDeck],
          source,
        ).mission;
        expect(new Set(problemIds).size).toBe(5);
      },
    ),
  );
});

test.each([
  ['an unanswered', 1, true],
  ['an answered', 0, false],
])(
  'deprecating %s problem (index %i) makes needsRedraw %s',
  (_kind, problemIndex, expected) => {
    const { mission } = startMission({ answers: [true] });
    const problems = firstSource.problems.filter(
      ({ id }) => id !== mission.problemIds[problemIndex],
    );
    expect(needsRedraw(mission, { ...firstSource, problems })).toBe(expected);
  },
);

test.each([
  [0, 0],
  [5, 1],
  [8, 1],
  [10, 0],
])(
  'a mission drawn after %i of 10 problems ends %i cycles',
  (drawnCount, expectedCount) => {
    const cycleEnds = [0, 1, 2, 3, 4].filter(answeredCount => {
      const { mission, deck } = startMission({
        drawnCount,
        answers: Array(answeredCount).fill(true),
      });
      return isAtCycleEnd(mission, deck);
    });
    expect(cycleEnds).toHaveLength(expectedCount);
  },
);
