import fc from 'fast-check';
import { FakeClock } from '../../dev/FakeClock';
import { buildUnfinishedMockTest } from '../../dev/sampleData/unfinishedMockTest';
import { MockTestSession } from '../../src/store/MockTestSession';
import { CHOICE_LETTERS } from '../../src/types/content';
import { createStorage, launchStore, listRecords } from '../support/testStore';

async function startSession(options = {}, trackId = 'amc8-1-5') {
  const mockAttempt = buildUnfinishedMockTest(trackId, options);
  const clock = new FakeClock('2027-01-09T16:00');
  jest.spyOn(clock, 'getMonotonicMs').mockImplementation(() => jest.now());
  const storage = createStorage({ unfinishedMockAttempts: [mockAttempt] });
  const { store } = await launchStore({ storage, clock });
  const session = new MockTestSession(mockAttempt, clock, store.dispatch);
  session.startTimer();
  return { session, store, storage, clock };
}

/** Returns the test that the app would load if it were killed now. */
async function readSavedTest(storage) {
  await jest.advanceTimersByTimeAsync(0);
  const { store } = await launchStore({ storage });
  return listRecords(store, 'unfinishedMockAttempts')[0];
}

function delayWrites(storage, delayMs) {
  const setMany = storage.setMany.bind(storage);
  jest.spyOn(storage, 'setMany').mockImplementation(async entries => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    await setMany(entries);
  });
}

afterEach(() => jest.clearAllTimers());

test('a kill at any point loses no answer and at most 5 seconds', async () => {
  const stepArbitrary = fc.record({
    questionIndex: fc.nat(24),
    letter: fc.constantFrom(...CHOICE_LETTERS),
    delayMs: fc.nat(12000),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 5 }), async steps => {
      const { session, storage } = await startSession();
      const expectedAnswers = Array(25).fill(null);
      let expectedSeconds = 2400;

      for (const { questionIndex, letter, delayMs } of steps) {
        session.openQuestion(questionIndex);
        session.selectChoice(letter);
        await jest.advanceTimersByTimeAsync(delayMs);
        expectedAnswers[questionIndex] = letter;
        expectedSeconds -= delayMs / 1000;
      }
      jest.clearAllTimers();

      const saved = await readSavedTest(storage);
      expect(saved.answers).toEqual(expectedAnswers);
      expect(
        Math.abs(saved.remainingSeconds - expectedSeconds),
      ).toBeLessThanOrEqual(5);
    }),
    { numRuns: 30 },
  );
});

describe('the timer', () => {
  test('adds up the visits to each question, without pauses', async () => {
    const { session, storage } = await startSession();

    await jest.advanceTimersByTimeAsync(1500);
    session.openQuestion(1);
    await jest.advanceTimersByTimeAsync(4000);
    session.pauseTimer();
    await jest.advanceTimersByTimeAsync(60000);
    session.startTimer();
    session.openQuestion(0);
    await jest.advanceTimersByTimeAsync(700);
    session.pauseTimer();

    expect(
      (await readSavedTest(storage)).questionElapsedMs.slice(0, 3),
    ).toEqual([2200, 4000, 0]);
  });

  test.each(['2027-01-08T16:00', '2027-01-10T16:00'])(
    'ignores a wall clock moved to %s',
    async date => {
      const { session, clock } = await startSession();

      clock.setCurrentDate(date);
      await jest.advanceTimersByTimeAsync(2000);

      expect(session.getRemainingSeconds()).toBe(2398);
    },
  );
});

describe('keypad answer changes', () => {
  async function typeFortyTwo() {
    const context = await startSession({}, 'moems-e');
    ['4', '42'].forEach(context.session.typeEntry);
    return context;
  }

  async function readPreviousAnswers(storage) {
    return (await readSavedTest(storage)).previousAnswers[0];
  }

  test('typing and correcting a typo is not a change', async () => {
    const { session, storage } = await typeFortyTwo();

    ['4', '45'].forEach(session.typeEntry);

    expect(await readPreviousAnswers(storage)).toEqual([]);
  });

  test('typing slowly is not a change', async () => {
    const { session, storage } = await typeFortyTwo();

    await jest.advanceTimersByTimeAsync(20000);
    session.typeEntry('420');

    expect(await readPreviousAnswers(storage)).toEqual([]);
  });

  test('retyping after a delay is one change', async () => {
    const { session, storage } = await typeFortyTwo();

    await jest.advanceTimersByTimeAsync(20000);
    ['4', '', '1', '17'].forEach(session.typeEntry);

    expect(await readPreviousAnswers(storage)).toEqual(['42']);
  });

  test('retyping on a later visit is one change', async () => {
    const { session, storage } = await typeFortyTwo();

    [1, 0].forEach(session.openQuestion);
    ['4', '45'].forEach(session.typeEntry);

    expect(await readPreviousAnswers(storage)).toEqual(['42']);
  });
});

describe('an answer whose write failed', () => {
  async function failAnswerWrite() {
    const context = await startSession();
    context.storage.failWrites = true;
    context.session.selectChoice('B');
    await jest.advanceTimersByTimeAsync(0);
    context.storage.failWrites = false;
    return context;
  }

  test('is stored by the next timer save', async () => {
    const { storage } = await failAnswerWrite();

    await jest.advanceTimersByTimeAsync(5000);

    expect((await readSavedTest(storage)).answers[0]).toBe('B');
  });

  test('is part of the submission', async () => {
    const { session, store } = await failAnswerWrite();

    await session.submitTest();

    expect(listRecords(store, 'attempts')).toMatchObject([{ answer: 'B' }]);
  });
});

describe('submitting', () => {
  test('Submit racing the timeout records the test once', async () => {
    const { session, store, storage } = await startSession({
      answeredCount: 3,
      remainingSeconds: 1,
    });
    delayWrites(storage, 2000);

    session.submitTest();
    await jest.advanceTimersByTimeAsync(10000);

    expect(listRecords(store, 'submittedMockAttempts')).toHaveLength(1);
    expect(listRecords(store, 'attempts')).toHaveLength(3);
    expect(listRecords(store, 'unfinishedMockAttempts')).toEqual([]);
  });

  test('a test resumed with no time left submits at once', async () => {
    const { store } = await startSession({ remainingSeconds: 0 });

    await jest.advanceTimersByTimeAsync(0);

    expect(listRecords(store, 'submittedMockAttempts')).toHaveLength(1);
  });

  test('the timer keeps running after a failed Submit', async () => {
    const { session, storage } = await startSession();
    storage.failWrites = true;

    await session.submitTest();
    await jest.advanceTimersByTimeAsync(2000);

    expect(session.getRemainingSeconds()).toBe(2398);
  });

  test('an answer after a failed auto-submit is ignored', async () => {
    const { session, storage } = await startSession({ remainingSeconds: 1 });
    storage.failWrites = true;
    await jest.advanceTimersByTimeAsync(1000);

    session.selectChoice('B');

    expect(session.getSnapshot().answerSheet.answers[0]).toBeNull();
  });
});
