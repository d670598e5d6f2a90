import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import { colors, spacing, tones, type ColorPair } from '../../config/theme';
import type { MockTestReview } from '../../domain/mockTestReview/review';
import type { ResultKind } from '../../domain/mockTestReview/scores';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { EnterTransition } from '../common/EnterTransition';
import type { IconGlyph } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Quin, type QuinPose } from '../common/Quin';
import { Typography } from '../common/Typography';

const SCORE_FONT_SIZE = 60;
const SCORE_LINE_HEIGHT = 73;
const MAX_MASCOT_SIZE = 140;
const MASCOT_TO_PANE_RATIO = 0.36;

interface HeroAppearance {
  pose: QuinPose;
  tone: ColorPair;
  icon?: IconGlyph;
}

const APPEARANCES: Record<ResultKind, HeroAppearance> = {
  perfect: { pose: 'celebrating', tone: tones.accent, icon: SparklesIcon },
  newBest: { pose: 'celebrating', tone: tones.accent, icon: TrophyIcon },
  higher: { pose: 'celebrating', tone: tones.correct, icon: TrendingUpIcon },
  first: { pose: 'greeting', tone: tones.inverse },
  equal: { pose: 'encouraging', tone: tones.inverse },
  lower: { pose: 'encouraging', tone: tones.inverse },
  allBlank: { pose: 'thinking', tone: tones.inverse },
};

interface ResultHeroProps {
  review: MockTestReview;
}

/** A new best is measured from the old best, and any other score from the previous one. */
function getHeadlineChange({
  mockAttempt,
  earlierScores,
  resultKind,
}: MockTestReview): number {
  if (earlierScores === null) {
    return 0;
  }
  const { best, previous } = earlierScores;
  const baseline = resultKind === 'newBest' ? best : previous;
  return Math.abs(mockAttempt.score - baseline.score);
}

export function ResultHero({ review }: ResultHeroProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const { paneWidth, layoutScale } = useScreenMetrics();
  const { score, maxScore } = review.mockAttempt;
  const { pose, tone, icon } = APPEARANCES[review.resultKind];
  const scoreStyle = {
    fontSize: SCORE_FONT_SIZE * layoutScale,
    lineHeight: SCORE_LINE_HEIGHT * layoutScale,
  };
  return (
    <View style={styles.hero}>
      <EnterTransition style={styles.texts}>
        <View
          accessible
          role="heading"
          aria-label={t('hero.score', { score, maxScore })}
          style={styles.score}
        >
          <Typography
            variant="display"
            color={colors.textInverse}
            style={scoreStyle}
          >
            {score}
          </Typography>
          <Typography
            variant="heading"
            color={colors.textInverseSecondary}
            maxFontScale={1}
          >
            {t('hero.maxScore', { maxScore })}
          </Typography>
        </View>
        <Pill
          tone={tone}
          icon={icon}
          label={t(`hero.results.${review.resultKind}`, {
            change: getHeadlineChange(review),
          })}
        />
      </EnterTransition>
      <View style={styles.mascot}>
        <Quin
          pose={pose}
          size={Math.min(MAX_MASCOT_SIZE, paneWidth * MASCOT_TO_PANE_RATIO)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: spacing.xs,
  },
  texts: { flex: 1, alignItems: 'flex-start', paddingBottom: spacing.lg },
  score: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  // The artwork has a margin under the feet, which stand on the first card.
  mascot: { marginBottom: -spacing.xs },
});
