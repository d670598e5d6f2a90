import type { DeckState, Mission, MissionKey } from '../types/records';
import {
  drawProblems,
  isDeckExhausted,
  returnProblems,
  type DeckSource,
  type Draw,
} from './decks';

export const MISSION_LENGTH = 5;

export interface MissionUpdate {
  mission: Mission;
  changedDecks: DeckState[];
}

function sortEasiestFirst(draws: readonly Draw[], source: DeckSource): Draw[] {
  const getDifficulty = (draw: Draw) =>
    source.problems.find(({ id }) => id === draw.problemId)?.difficulty ?? 0;
  return [...draws].sort(
    (left, right) => getDifficulty(left) - getDifficulty(right),
  );
}

/** Keeps the answered problems, returns the others to their deck and draws replacements from `source`. */
export function redrawMission(
  mission: Mission,
  decks: readonly DeckState[],
  source: DeckSource,
): MissionUpdate {
  const answeredIds = mission.problemIds.slice(0, mission.answeredCount);
  const restoredDecks = decks.map(deck =>
    returnProblems(deck, mission.unansweredDraws ?? []),
  );
  const { deck: sourceDeck, draws } = drawProblems(
    restoredDecks.find(deck => deck.trackId === source.trackId),
    source,
    MISSION_LENGTH - answeredIds.length,
    answeredIds,
  );
  const unansweredDraws = sortEasiestFirst(draws, source);
  const otherChangedDecks = restoredDecks.filter(
    deck => deck.trackId !== source.trackId && !decks.includes(deck),
  );
  return {
    mission: {
      ...mission,
      problemIds: [
        ...answeredIds,
        ...unansweredDraws.map(draw => draw.problemId),
      ],
      unansweredDraws,
    },
    changedDecks: [...otherChangedDecks, sourceDeck],
  };
}

export function createMission(
  { competitionId, date }: MissionKey,
  decks: readonly DeckState[],
  source: DeckSource,
): MissionUpdate {
  const emptyMission: Mission = {
    competitionId,
    date,
    problemIds: [],
    answeredCount: 0,
    correctCount: 0,
    status: 'open',
  };
  return redrawMission(emptyMission, decks, source);
}

/** Returns true if an unanswered problem belongs to another track or is deprecated. */
export function needsRedraw(mission: Mission, source: DeckSource): boolean {
  return mission.problemIds
    .slice(mission.answeredCount)
    .some(problemId => !source.problems.some(({ id }) => id === problemId));
}

/** Only the first answer to each problem counts, and problems are answered in order. */
export function isNextMissionProblem(
  mission: Mission,
  problemId: string,
): boolean {
  return mission.problemIds[mission.answeredCount] === problemId;
}

/** Counts an answer to the mission's next problem. */
export function advanceMission(mission: Mission, correct: boolean): Mission {
  const answeredCount = mission.answeredCount + 1;
  const isDone = answeredCount === MISSION_LENGTH;
  return {
    ...mission,
    answeredCount,
    correctCount: mission.correctCount + (correct ? 1 : 0),
    status: isDone ? 'done' : 'open',
    unansweredDraws: isDone ? undefined : mission.unansweredDraws?.slice(1),
  };
}

/** Returns true if the mission's next problem is the last one left of its cycle of `deck`. */
export function isAtCycleEnd(mission: Mission, deck: DeckState): boolean {
  const [nextDraw, ...laterDraws] = mission.unansweredDraws ?? [];
  if (nextDraw === undefined) {
    return false;
  }
  const isFullyDrawn = nextDraw.cycle < deck.cycle || isDeckExhausted(deck);
  return (
    isFullyDrawn && laterDraws.every(draw => draw.cycle !== nextDraw.cycle)
  );
}
