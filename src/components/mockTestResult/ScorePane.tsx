import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import type { MockTestReview } from '../../domain/mockTestReview/review';
import { GradientBackdrop } from '../common/GradientBackdrop';
import { TierBreakdownCard } from './BreakdownCards';
import { ComparisonCard } from './ComparisonCard';
import { ResultHero } from './ResultHero';
import { ResultStatistics } from './ResultStatistics';

interface ScorePaneProps {
  review: MockTestReview;
}

/** The pane that stays beside the tabs on a tablet in landscape. */
export function ScorePane({ review }: ScorePaneProps): ReactElement {
  return (
    <>
      <View style={styles.scoreCard}>
        <View style={StyleSheet.absoluteFill}>
          <GradientBackdrop competitionId={review.track.competitionId} />
        </View>
        <View style={styles.hero}>
          <ResultHero review={review} />
        </View>
        <ResultStatistics review={review} />
      </View>
      <TierBreakdownCard questions={review.questions} />
      <ComparisonCard review={review} />
    </>
  );
}

const styles = StyleSheet.create({
  scoreCard: {
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  hero: { paddingHorizontal: spacing.md },
});
