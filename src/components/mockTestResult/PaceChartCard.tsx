import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { colors, spacing } from '../../config/theme';
import type { ReviewQuestion } from '../../domain/mockTestReview/questions';
import { formatDuration } from '../../i18n/formatters';
import {
  TargetBarChart,
  TargetLine,
  type BarAppearance,
} from '../charts/TargetBarChart';
import { useChartWidth } from '../charts/useChartMetrics';
import { Card } from '../common/Card';
import { OutcomeIcon } from '../common/OutcomeIcon';
import { Typography } from '../common/Typography';

const OUTCOMES = ['correct', 'incorrect', 'blank'] as const;

const BAR_APPEARANCES: Record<ReviewQuestion['outcome'], BarAppearance> = {
  correct: { color: colors.correctIcon },
  incorrect: { color: colors.incorrectIcon, marker: 'cross' },
  blank: { color: colors.borderStrong, marker: 'dash' },
};

interface PaceChartCardProps {
  questions: readonly ReviewQuestion[];
}

export function PaceChartCard({ questions }: PaceChartCardProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const { width, onLayout } = useChartWidth();
  const bars = questions.map(
    ({ position, outcome, elapsedSeconds, targetSeconds }) => ({
      ...BAR_APPEARANCES[outcome],
      value: elapsedSeconds,
      target: targetSeconds,
      valueLabel: formatDuration(elapsedSeconds),
      spokenLabel: t('pace.bar', {
        position,
        outcome: t(`outcomes.${outcome}`),
        time: formatDuration(elapsedSeconds),
        target: formatDuration(targetSeconds),
      }),
    }),
  );
  return (
    <Card>
      <View onLayout={onLayout}>
        <Typography variant="subheading" role="heading">
          {t('pace.title')}
        </Typography>
        <TargetBarChart bars={bars} width={width} />
      </View>
      <View aria-hidden style={styles.legend}>
        {OUTCOMES.map(outcome => (
          <View key={outcome} style={styles.legendItem}>
            <OutcomeIcon outcome={outcome} size={17} />
            <Typography variant="caption">
              {t(`outcomes.${outcome}`)}
            </Typography>
          </View>
        ))}
        <View style={styles.legendItem}>
          <Svg width={20} height={2}>
            <TargetLine points="0,1 20,1" />
          </Svg>
          <Typography variant="caption">{t('pace.target')}</Typography>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
