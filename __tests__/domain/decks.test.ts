import fc from 'fast-check';
import {
  deferProblems,
  drawProblems,
  peekProblem,
  returnProblems,
  synchronizeDeck,
} from '../../src/domain/decks';
import { buildDeckSource, buildList } from '../support/records';

function generateSources(minProblemCount) {
  return fc
    .tuple(fc.integer({ min: minProblemCount, max: 30 }), fc.integer())
    .map(([problemCount, seed]) => buildDeckSource(problemCount, seed));
}

/** Draws `count` problems one at a time. */
function serveProblems(source, count, initialDeck) {
  let deck = initialDeck;
  return buildList(count, () => {
    const result = drawProblems(deck, source, 1);
    deck = result.deck;
    return result.draws[0];
  });
}

function listIds(draws) {
  return draws.map(draw => draw.problemId);
}

describe('drawing', () => {
  test('serves every problem exactly once in each cycle', () => {
    fc.assert(
      fc.property(
        generateSources(1),
        fc.constantFrom(1, 2, 3),
        (source, cycle) => {
          const draws = serveProblems(source, source.problems.length * 3);
          const cycleIds = listIds(draws.filter(draw => draw.cycle === cycle));
          expect(cycleIds.sort()).toEqual(
            source.problems.map(({ id }) => id).sort(),
          );
        },
      ),
    );
  });

  test('never starts a cycle with the last problem served', () => {
    fc.assert(
      fc.property(generateSources(2), source => {
        const ids = listIds(serveProblems(source, source.problems.length + 1));
        expect(ids.at(-1)).not.toBe(ids.at(-2));
      }),
    );
  });

  test('gives five distinct problems across a reshuffle', () => {
    fc.assert(
      fc.property(generateSources(5), fc.nat(4), (source, undrawnCount) => {
        const { deck } = drawProblems(
          undefined,
          source,
          source.problems.length - undrawnCount,
        );
        const { draws } = drawProblems(deck, source, 5);
        expect(new Set(listIds(draws)).size).toBe(5);
      }),
    );
  });

  test('gives one problem of each difficulty in any five of an even track', () => {
    fc.assert(
      fc.property(fc.integer(), fc.nat(20), (seed, startIndex) => {
        const source = buildDeckSource(25, seed);
        const ids = synchronizeDeck(undefined, source).order.slice(
          startIndex,
          startIndex + 5,
        );
        const problems = source.problems.filter(({ id }) => ids.includes(id));
        expect(new Set(problems.map(problem => problem.difficulty)).size).toBe(
          5,
        );
      }),
    );
  });

  test('repeats its order for the same seed', () => {
    expect(serveProblems(buildDeckSource(20, 7), 20)).toEqual(
      serveProblems(buildDeckSource(20, 7), 20),
    );
  });

  test('changes its order with the seed', () => {
    const seed = Date.UTC(2027, 0, 9);
    expect(serveProblems(buildDeckSource(20, seed), 20)).not.toEqual(
      serveProblems(buildDeckSource(20, seed + 1), 20),
    );
  });

  test('rejects a count above the number of problems', () => {
    expect(() => drawProblems(undefined, buildDeckSource(4), 5)).toThrow(
      RangeError,
    );
  });
});

test('peeking leaves the deck unchanged', () => {
  const source = buildDeckSource(10);
  const { deck } = drawProblems(undefined, source, 3);
  expect(peekProblem(deck, source).deck).toBe(deck);
});

test('after a content update, the cycle serves exactly the current problems not yet drawn', () => {
  const currentProblems = fc.subarray(buildDeckSource(20).problems, {
    minLength: 1,
  });
  fc.assert(
    fc.property(currentProblems, fc.nat(10), (problems, drawnCount) => {
      const source = buildDeckSource(10);
      const { deck, draws } = drawProblems(undefined, source, drawnCount);
      const expectedIds = problems
        .map(({ id }) => id)
        .filter(id => !listIds(draws).includes(id));
      const laterDraws = serveProblems(
        { ...source, problems },
        problems.length,
        deck,
      );
      expect(
        listIds(laterDraws.filter(draw => draw.cycle === 1)).sort(),
      ).toEqual(expectedIds.sort());
    }),
  );
});

describe('reordering', () => {
  const deck = {
    trackId: 'track',
    order: ['a', 'b', 'c', 'd'],
    cursor: 2,
    cycle: 2,
  };

  test('a returned problem is the next to be drawn', () => {
    expect(returnProblems(deck, [{ problemId: 'a', cycle: 2 }])).toMatchObject({
      order: ['b', 'a', 'c', 'd'],
      cursor: 1,
    });
  });

  test('a problem drawn before a reshuffle is not returned', () => {
    expect(returnProblems(deck, [{ problemId: 'a', cycle: 1 }])).toBe(deck);
  });

  test('a deferred problem moves to the end without moving the cursor', () => {
    expect(deferProblems(deck, ['c'])).toMatchObject({
      order: ['a', 'b', 'd', 'c'],
      cursor: 2,
    });
  });

  test('a drawn problem is not deferred', () => {
    expect(deferProblems(deck, ['a'])).toBe(deck);
  });
});
