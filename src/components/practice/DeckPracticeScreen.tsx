import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getProblem } from '../../catalog/problems';
import { tones } from '../../config/theme';
import { usePracticeResults } from '../../hooks/usePracticeResults';
import { useSavedValue } from '../../hooks/useSavedValue';
import { drawPracticeProblem } from '../../store/practiceThunks';
import { Pill } from '../common/Pill';
import { MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { Typography } from '../common/Typography';
import { ProblemAttemptView } from '../problem/ProblemAttemptView';
import { DeckFinishedCard } from './DeckFinishedCard';
import { PendingProblemScreen } from './PendingProblemScreen';
import { PracticeHeader } from './PracticeHeader';

export function DeckPracticeScreen(): ReactElement {
  const { t } = useTranslation('practice');
  const {
    value: problemId,
    hasSaveFailed,
    refreshValue: drawNextProblem,
  } = useSavedValue(drawPracticeProblem);
  const { correctCount, hasFinishedDeck, saveSubmission } = usePracticeResults({
    mode: 'practice',
  });

  if (problemId === null || hasSaveFailed) {
    return (
      <PendingProblemScreen
        hasSaveFailed={hasSaveFailed}
        onRetry={drawNextProblem}
      />
    );
  }
  const problem = getProblem(problemId);
  const header = (
    <PracticeHeader>
      <Typography
        variant="subheading"
        role="heading"
        maxFontScale={MAX_HEADER_FONT_SCALE}
        style={styles.title}
      >
        {t('header.deckTitle')}
      </Typography>
      {correctCount > 0 && (
        <Pill
          label={t('header.correctCount', { count: correctCount })}
          tone={tones.correct}
        />
      )}
    </PracticeHeader>
  );

  return (
    <ProblemAttemptView
      key={problemId}
      problem={problem}
      header={header}
      isLastProblem={false}
      feedbackExtra={
        hasFinishedDeck(problemId) && (
          <DeckFinishedCard trackId={problem.trackId} />
        )
      }
      onSubmit={saveSubmission}
      onNext={drawNextProblem}
    />
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
