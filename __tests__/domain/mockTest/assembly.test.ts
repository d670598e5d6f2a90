import fc from 'fast-check';
import { listTrackProblems } from '../../../src/catalog/problems';
import { getTrack, TRACKS } from '../../../src/catalog/tracks';
import { createMockAttempt } from '../../../src/domain/mockTest/assembly';
import { DIFFICULTIES, SKILLS } from '../../../src/types/content';
import { buildList } from '../../support/records';

/** Question count, minutes and maximum score, as the specification gives them. */
const EXPECTED_FORMATS = [
  [/^amc8-/, [25, 40, 25]],
  [/^math-league-4-5$/, [30, 30, 30]],
  [/^math-league-6-8$/, [35, 30, 35]],
  [/^moems-/, [5, 30, 5]],
  [/^kangaroo-[12]$/, [24, 75, 96]],
  [/^kangaroo-[3-8]$/, [30, 75, 120]],
];

function listSourceProblems(track) {
  return track.mockSourceTrackIds.flatMap(listTrackProblems);
}

/** `seenIds` are in the order in which the student saw them. */
function assembleTest({
  track,
  problems = listSourceProblems(track),
  seenIds = [],
  seed = 1,
}) {
  const statuses = new Map(
    seenIds.map((id, index) => [
      id,
      { kind: 'solved', lastSeenAt: new Date(index * 1000).toISOString() },
    ]),
  );
  const mockAttempt = createMockAttempt({
    id: 'test',
    track,
    problems,
    statuses,
    seed,
    startedAt: '2027-01-09T12:00:00.000Z',
  });
  const questions = mockAttempt.problemIds.map(problemId =>
    problems.find(({ id }) => id === problemId),
  );
  return { mockAttempt, questions };
}

describe.each(TRACKS)('every test of $id', track => {
  function assertForEveryTest(assertTest) {
    const problemIds = listSourceProblems(track).map(({ id }) => id);
    fc.assert(
      fc.property(
        fc.nat(),
        fc.shuffledSubarray(problemIds),
        (seed, seenIds) => {
          assertTest(assembleTest({ track, seenIds, seed }));
        },
      ),
      { numRuns: 20 },
    );
  }

  test('matches its format', () => {
    const [, expectedFormat] = EXPECTED_FORMATS.find(([pattern]) =>
      pattern.test(track.id),
    );

    assertForEveryTest(
      ({ mockAttempt: { problemIds, durationSeconds, maxScore } }) => {
        expect([problemIds.length, durationSeconds / 60, maxScore]).toEqual(
          expectedFormat,
        );
      },
    );
  });

  test('has no duplicate problem', () => {
    assertForEveryTest(({ mockAttempt: { problemIds } }) => {
      expect(new Set(problemIds).size).toBe(problemIds.length);
    });
  });

  test('is sorted by ascending difficulty', () => {
    assertForEveryTest(({ questions }) => {
      const difficulties = questions.map(({ difficulty }) => difficulty);
      expect(difficulties).toEqual([...difficulties].sort());
    });
  });

  test('has near-equal counts of each difficulty', () => {
    assertForEveryTest(({ questions }) => {
      const difficulties = questions.map(({ difficulty }) => difficulty);
      const counts = DIFFICULTIES.map(
        difficulty => difficulties.filter(other => other === difficulty).length,
      );
      expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
    });
  });
});

test('an AMC 8 test draws 5, 5, 5 and 10 problems from the four bands', () => {
  const track = getTrack('amc8-11-15');

  const { questions } = assembleTest({ track });

  const counts = track.mockSourceTrackIds.map(
    bandId => questions.filter(({ trackId }) => trackId === bandId).length,
  );
  expect(counts).toEqual([5, 5, 5, 10]);
});

describe('with 40 concepts at each difficulty', () => {
  const track = getTrack('amc8-1-5');
  const problems = buildList(200, index => {
    const conceptIndex = Math.floor(index / 5);
    return {
      id: `problem-${index}`,
      difficulty: (index % 5) + 1,
      concept: `concept-${conceptIndex}`,
      skill: SKILLS[conceptIndex % SKILLS.length],
    };
  });
  const problemIds = problems.map(({ id }) => id);

  test('no concept repeats', () => {
    const { questions } = assembleTest({ track, problems });

    expect(new Set(questions.map(({ concept }) => concept)).size).toBe(25);
  });

  test('the skills are spread evenly', () => {
    const { questions } = assembleTest({ track, problems });

    const counts = SKILLS.map(
      skill => questions.filter(question => question.skill === skill).length,
    );
    expect(new Set(counts)).toEqual(new Set([3, 4]));
  });

  describe('and only 20 unseen problems', () => {
    const options = { track, problems, seenIds: problemIds.slice(20) };

    test('every unseen problem is included', () => {
      expect(assembleTest(options).mockAttempt.problemIds).toEqual(
        expect.arrayContaining(problemIds.slice(0, 20)),
      );
    });

    test('the other five count as previously seen', () => {
      expect(assembleTest(options).mockAttempt.previouslySeenCount).toBe(5);
    });
  });

  test('once all are seen, the most recent half is avoided', () => {
    const { mockAttempt } = assembleTest({
      track,
      problems,
      seenIds: problemIds,
    });

    expect(problemIds.slice(0, 100)).toEqual(
      expect.arrayContaining(mockAttempt.problemIds),
    );
  });

  test('too few problems throw a RangeError', () => {
    expect(() =>
      assembleTest({ track, problems: problems.slice(0, 24) }),
    ).toThrow(RangeError);
  });
});
