import { useState, type ReactElement } from 'react';
import { getProblem } from '../../catalog/problems';
import { MISSION_LENGTH } from '../../domain/missions';
import { usePracticeResults } from '../../hooks/usePracticeResults';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSavedValue } from '../../hooks/useSavedValue';
import { openMission } from '../../store/practiceThunks';
import type { Mission } from '../../types/records';
import { ProblemAttemptView } from '../problem/ProblemAttemptView';
import { DeckFinishedCard } from './DeckFinishedCard';
import { DeckPracticeScreen } from './DeckPracticeScreen';
import { PendingProblemScreen } from './PendingProblemScreen';
import { ProgressHeader } from './PracticeHeader';

interface MissionProblemsProps {
  /** The mission as it was on opening. It keeps its own date past midnight. */
  openedMission: Mission;
}

function MissionProblems({
  openedMission,
}: MissionProblemsProps): ReactElement {
  const { competitionId, date, problemIds, answeredCount } = openedMission;
  const navigation = useRootNavigation();
  const [problemIndex, setProblemIndex] = useState(answeredCount);
  const { results, hasFinishedDeck, saveSubmission } = usePracticeResults({
    mode: 'mission',
    mission: { competitionId, date },
  });
  const problem = getProblem(problemIds[problemIndex]);
  const isLastProblem = problemIndex === MISSION_LENGTH - 1;

  const showSummary = (): void =>
    navigation.replace('MissionSummary', {
      competitionId,
      date,
      earnedBadgeIds: results.flatMap(result => result.earnedBadgeIds),
    });

  return (
    <ProblemAttemptView
      key={problem.id}
      problem={problem}
      header={
        <ProgressHeader
          problemIndex={problemIndex}
          answeredCount={answeredCount + results.length}
          problemCount={MISSION_LENGTH}
        />
      }
      isLastProblem={isLastProblem}
      feedbackExtra={
        hasFinishedDeck(problem.id) && (
          <DeckFinishedCard trackId={problem.trackId} />
        )
      }
      onSubmit={saveSubmission}
      onNext={
        isLastProblem ? showSummary : () => setProblemIndex(problemIndex + 1)
      }
    />
  );
}

export function MissionScreen(): ReactElement {
  const {
    value: mission,
    hasSaveFailed,
    refreshValue,
  } = useSavedValue(openMission);
  if (mission === null) {
    return (
      <PendingProblemScreen
        hasSaveFailed={hasSaveFailed}
        onRetry={refreshValue}
      />
    );
  }
  return mission.status === 'done' ? (
    <DeckPracticeScreen />
  ) : (
    <MissionProblems openedMission={mission} />
  );
}
