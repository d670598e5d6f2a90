import { indexAttempts } from '../../src/domain/attemptIndex';
import {
  buildProblemStatuses,
  getProblemStatus,
} from '../../src/domain/problemStatus';
import { buildAttempt } from '../support/records';
import { setTimeZone } from '../support/timeZone';

const attempt = buildAttempt({ createdAt: '2027-01-09T02:00:00.000Z' });
const { problemId, createdAt } = attempt;

function buildStatus({
  attempts = [],
  missedItems = [],
  lastTestedAt = new Map(),
}) {
  return getProblemStatus(
    buildProblemStatuses(indexAttempts(attempts), missedItems, lastTestedAt),
    problemId,
  );
}

test('a problem without records is untried', () => {
  expect(buildStatus({})).toEqual({ kind: 'untried' });
});

test('a problem left blank in a mock test is untried but seen', () => {
  expect(
    buildStatus({ lastTestedAt: new Map([[problemId, createdAt]]) }),
  ).toEqual({ kind: 'untried', lastSeenAt: createdAt });
});

test('an open miss has the local date of the incorrect answer', () => {
  setTimeZone('America/Los_Angeles');
  const missedItems = [{ problemId, lastWrongAt: createdAt, cleared: false }];
  expect(buildStatus({ attempts: [attempt], missedItems })).toMatchObject({
    kind: 'missed',
    missedOn: '2027-01-08',
  });
});

test('a cleared miss is solved', () => {
  const missedItems = [{ problemId, lastWrongAt: createdAt, cleared: true }];
  expect(buildStatus({ attempts: [attempt], missedItems })).toEqual({
    kind: 'solved',
    lastSeenAt: createdAt,
  });
});
