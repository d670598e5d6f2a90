import { getProblem, listTrackProblems } from '../../src/catalog/problems';
import { getTrack } from '../../src/catalog/tracks';
import { listQualifyingBadges } from '../../src/domain/badges';
import {
  addDays,
  formatLocalDate,
  parseLocalDate,
} from '../../src/domain/localDate';
import { updateMissedItem } from '../../src/domain/missedItems';
import {
  advanceMission,
  createMission,
  MISSION_LENGTH,
} from '../../src/domain/missions';
import {
  createEmptyRecords,
  type UserRecords,
} from '../../src/storage/userRecords';
import type { Problem } from '../../src/types/content';
import type {
  Attempt,
  Badge,
  LocalDate,
  MissedItem,
} from '../../src/types/records';

/** Before the current streak, the sample student skips one day in this many. */
const SKIPPED_DAY_INTERVAL = 6;
const MAX_PERIOD_DAY_COUNT = 31;

interface PracticeHistoryOptions {
  /** Practiced in rotation. The first is the active track. */
  trackIds: readonly string[];
  /** How many days before today the history starts. */
  dayCount: number;
  /** The number of consecutive completed days that end yesterday. */
  streakLength: number;
  answeredTodayCount: number;
}

/** Returns a deterministic answer that is incorrect more often on harder problems. */
export function chooseSampleAnswer(
  problem: Problem,
  sequenceNumber: number,
): string {
  const isCorrect = (sequenceNumber * 7) % 11 >= problem.difficulty;
  return isCorrect
    ? problem.answer
    : Object.keys(problem.incorrectAnswerFeedback)[0];
}

export function createOnboardedRecords(trackId: string): UserRecords {
  const records = createEmptyRecords();
  return {
    ...records,
    settings: { ...records.settings, activeTrackId: trackId, onboarded: true },
  };
}

/** Returns the Review list that `attempts`, oldest first, leave behind. */
export function deriveMissedItems(attempts: readonly Attempt[]): MissedItem[] {
  const items = new Map<string, MissedItem>();
  for (const attempt of attempts) {
    const item = updateMissedItem(items.get(attempt.problemId), attempt, false);
    if (item !== undefined) {
      items.set(item.problemId, item);
    }
  }
  return [...items.values()];
}

function deriveBadges(completedDates: readonly LocalDate[]): Badge[] {
  const badges = new Map<string, Badge>();
  completedDates.forEach((date, dateIndex) => {
    const recentDates = completedDates.slice(
      Math.max(0, dateIndex - MAX_PERIOD_DAY_COUNT),
      dateIndex + 1,
    );
    for (const badge of listQualifyingBadges(
      recentDates,
      date,
      parseLocalDate(date).toISOString(),
    )) {
      badges.set(badge.id, badges.get(badge.id) ?? badge);
    }
  });
  return [...badges.values()];
}

function addMission(
  records: UserRecords,
  trackId: string,
  date: LocalDate,
  answeredCount: number,
): void {
  const source = {
    trackId,
    problems: listTrackProblems(trackId),
    seed: records.missions.length,
  };
  const update = createMission(
    { competitionId: getTrack(trackId).competitionId, date },
    records.decks,
    source,
  );
  let { mission } = update;
  for (const problemId of mission.problemIds.slice(0, answeredCount)) {
    const problem = getProblem(problemId);
    const answer = chooseSampleAnswer(problem, records.attempts.length);
    const correct = answer === problem.answer;
    records.attempts.push({
      id: `sample-attempt-${records.attempts.length}`,
      problemId,
      trackId,
      mode: 'mission',
      answer,
      correct,
      usedHint: false,
      createdAt: parseLocalDate(date).toISOString(),
    });
    mission = advanceMission(mission, correct);
  }
  records.missions.push(mission);
  records.decks = [
    ...records.decks.filter(deck => deck.trackId !== trackId),
    ...update.changedDecks,
  ];
}

/** Returns the records of a student who has done daily missions up to `currentDate`. */
export function buildPracticeHistory(
  currentDate: Date,
  options: PracticeHistoryOptions,
): UserRecords {
  const { trackIds, dayCount, streakLength, answeredTodayCount } = options;
  const today = formatLocalDate(currentDate);
  const records = createOnboardedRecords(trackIds[0]);
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo -= 1) {
    const isSkipped =
      daysAgo > streakLength &&
      (daysAgo - streakLength) % SKIPPED_DAY_INTERVAL === 1;
    if (!isSkipped) {
      addMission(
        records,
        trackIds[daysAgo % trackIds.length],
        addDays(today, -daysAgo),
        MISSION_LENGTH,
      );
    }
  }
  addMission(records, trackIds[0], today, answeredTodayCount);

  const completedDates = records.missions
    .filter(({ status }) => status === 'done')
    .map(({ date }) => date);
  return {
    ...records,
    missedItems: deriveMissedItems(records.attempts),
    badges: deriveBadges(completedDates),
  };
}
