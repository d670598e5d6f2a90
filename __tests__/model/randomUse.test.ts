import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { FakeClock } from '../../dev/FakeClock';
import { listTrackProblems } from '../../src/catalog/problems';
import { selectOpenMissedItems } from '../../src/store/attemptSelectors';
import { selectSettings } from '../../src/store/settingsSelectors';
import { buildList } from '../support/records';
import { launchStore, listRecords } from '../support/testStore';
import { createModel, USER_ACTIONS } from './userActions';

const ACTIONS_PER_SEED = 500;
const ACTION_COUNT = Number(process.env.MODEL_ACTION_COUNT ?? 2000);

function createRandom(seed) {
  const generator = mersenne(seed);
  return {
    isChosen: probability => uniformInt(generator, 0, 999) < probability * 1000,
    pick: items =>
      items[uniformInt(generator, 0, Math.max(0, items.length - 1))],
  };
}

describe.each(buildList(ACTION_COUNT / ACTIONS_PER_SEED, index => index + 1))(
  'after random use with failing writes, restarts and clock changes (seed %i)',
  seed => {
    let context;
    let reopenedStore;

    beforeAll(async () => {
      // The United States and Europe both change to daylight saving time within three weeks of this date.
      const app = await launchStore({
        clock: new FakeClock('2027-03-10T12:00:00Z'),
      });
      context = { app, model: createModel(), random: createRandom(seed) };
      for (
        let actionIndex = 0;
        actionIndex < ACTIONS_PER_SEED;
        actionIndex += 1
      ) {
        app.storage.failWrites = context.random.isChosen(0.15);
        app.clock.advanceTime(60000);
        await context.random.pick(USER_ACTIONS)(context);
      }
      reopenedStore = (await launchStore(app)).store;
    });

    test('storage holds exactly what the running app shows', () => {
      expect(reopenedStore.getState().records).toEqual(
        context.app.store.getState().records,
      );
    });

    test('every acknowledged answer is stored exactly once, in order', () => {
      const expectedAttempts = context.model.answers.map(
        ({ problemId, answer, correct }) => ({ problemId, answer, correct }),
      );

      expect(listRecords(reopenedStore, 'attempts')).toMatchObject(
        expectedAttempts,
      );
    });

    test('each mission counts the first answers to its problems', () => {
      const missions = listRecords(reopenedStore, 'missions');
      const expectedCounts = missions.map(({ competitionId, date }) => {
        const answers = context.model.answers.filter(
          ({ mission, isImmediateRetry }) =>
            mission?.competitionId === competitionId &&
            mission.date === date &&
            !isImmediateRetry,
        );
        return {
          answeredCount: answers.length,
          correctCount: answers.filter(answer => answer.correct).length,
          status: answers.length === 5 ? 'done' : 'open',
        };
      });

      expect(missions).toMatchObject(expectedCounts);
    });

    test('Review lists the problems whose last counted answer was incorrect', () => {
      const expectedIds = new Set();
      for (const { problemId, correct, isImmediateRetry } of context.model
        .answers) {
        if (!correct) {
          expectedIds.add(problemId);
        } else if (!isImmediateRetry) {
          expectedIds.delete(problemId);
        }
      }

      const listedIds = selectOpenMissedItems(reopenedStore.getState()).map(
        item => item.problemId,
      );
      expect(listedIds.sort()).toEqual([...expectedIds].sort());
    });

    test('each date with a finished mission has one daily badge', () => {
      const doneDates = listRecords(reopenedStore, 'missions')
        .filter(({ status }) => status === 'done')
        .map(({ date }) => date);
      const badgeDates = listRecords(reopenedStore, 'badges')
        .filter(({ period }) => period === 'daily')
        .map(({ periodKey }) => periodKey);

      expect(badgeDates.sort()).toEqual([...new Set(doneDates)].sort());
    });

    test('each deck holds every problem of its track once', () => {
      const decks = listRecords(reopenedStore, 'decks');

      expect(decks.map(deck => [...deck.order].sort())).toEqual(
        decks.map(deck =>
          listTrackProblems(deck.trackId)
            .map(({ id }) => id)
            .sort(),
        ),
      );
    });

    test('the unfinished tests are the acknowledged drafts', () => {
      expect(
        new Set(listRecords(reopenedStore, 'unfinishedMockAttempts')),
      ).toEqual(new Set(context.model.draftsByTrackId.values()));
    });

    test('each submitted test is stored once with its original score', () => {
      expect(listRecords(reopenedStore, 'submittedMockAttempts')).toMatchObject(
        context.model.submittedTests,
      );
    });

    test('no reminder is scheduled that the settings do not know', () => {
      const { notificationId } = selectSettings(reopenedStore.getState());

      expect(
        context.app.notifier.scheduledNotifications.filter(
          ({ id }) => id !== notificationId,
        ),
      ).toEqual([]);
    });
  },
);
