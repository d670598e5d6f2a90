import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import type { MockTestReview } from '../../domain/mockTestReview/review';
import type { MockTestResult } from '../../hooks/useMockTestResult';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { Card } from '../common/Card';
import { Typography } from '../common/Typography';
import { SkillBreakdownCard, TierBreakdownCard } from './BreakdownCards';
import { ComparisonCard } from './ComparisonCard';
import { ObservationCard } from './ObservationCard';
import { StrengthsCard } from './StrengthsCard';
import { WeakConceptsCard } from './WeakConceptsCard';

const MESSAGE_TONES = {
  perfect: 'correct',
  allFixed: 'correct',
  allBlank: 'notice',
  zero: 'notice',
  onlyUnattempted: 'correct',
} as const;

interface OverviewTabProps {
  result: MockTestResult;
}

function findMessageKind({
  resultKind,
  mockAttempt,
  misses,
  weakConcepts,
}: MockTestReview): keyof typeof MESSAGE_TONES | null {
  if (resultKind === 'perfect') {
    return 'perfect';
  }
  if (misses.fixedCount === misses.missCount) {
    return 'allFixed';
  }
  if (resultKind === 'allBlank') {
    return 'allBlank';
  }
  if (mockAttempt.score === 0) {
    return 'zero';
  }
  return weakConcepts.length === 0 ? 'onlyUnattempted' : null;
}

/** With two panes, the tier breakdown and the comparison are beside the tabs instead. */
export function OverviewTab({ result }: OverviewTabProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const { isTwoPane } = useScreenMetrics();
  const { review } = result;
  const messageKind = findMessageKind(review);
  const hasWeakConcepts =
    review.resultKind !== 'allBlank' && review.weakConcepts.length > 0;
  const observation = review.observations.at(0);
  return (
    <>
      {messageKind && (
        <Card tone={MESSAGE_TONES[messageKind]} style={styles.message}>
          <Typography variant="heading" role="heading">
            {t(`messages.${messageKind}.title`)}
          </Typography>
          <Typography>{t(`messages.${messageKind}.message`)}</Typography>
        </Card>
      )}
      {hasWeakConcepts && <WeakConceptsCard result={result} />}
      {observation && <ObservationCard observation={observation} isPrimary />}
      {!isTwoPane && <TierBreakdownCard questions={review.questions} />}
      <StrengthsCard result={result} />
      <SkillBreakdownCard questions={review.questions} />
      {!isTwoPane && <ComparisonCard review={review} />}
    </>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.xs },
});
