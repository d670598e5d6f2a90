import { selectMission } from '../store/missionSelectors';
import { selectToday } from '../store/sessionSelectors';
import type { CompetitionId } from '../types/content';
import type { Mission } from '../types/records';
import { useFocusedSelector } from './useStore';

/** Returns undefined until the student opens today's mission. */
export function useTodayMission(
  competitionId: CompetitionId,
): Mission | undefined {
  return useFocusedSelector(state =>
    selectMission(state, competitionId, selectToday(state)),
  );
}
