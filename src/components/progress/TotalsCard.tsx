import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { calculateAccuracy } from '../../domain/accuracy';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFocusedSelector } from '../../hooks/useStore';
import { formatAccuracy } from '../../i18n/formatters';
import { selectOverallTally } from '../../store/accuracySelectors';
import { selectCompletedDates } from '../../store/missionSelectors';
import { selectSubmittedMockAttempts } from '../../store/mockTestSelectors';
import { selectSolvedCount } from '../../store/progressSelectors';
import { Button } from '../common/Button';
import { GradientCard } from '../common/GradientCard';
import { Quin, type QuinPose } from '../common/Quin';
import { Typography } from '../common/Typography';

const MAX_TOTAL_FONT_SCALE = 1.3;

interface HeadlineProps {
  title: string;
  titleVariant: 'display' | 'heading';
  subtitle: string;
  pose: QuinPose;
}

interface TotalProps {
  value: string;
  label: string;
}

function Headline({
  title,
  titleVariant,
  subtitle,
  pose,
}: HeadlineProps): ReactElement {
  return (
    <View style={styles.headline}>
      <View
        accessible
        aria-label={`${title} ${subtitle}`}
        style={styles.titles}
      >
        <Typography
          variant={titleVariant}
          color={colors.textInverse}
          maxFontScale={MAX_TOTAL_FONT_SCALE}
        >
          {title}
        </Typography>
        <Typography color={colors.textInverseSecondary}>{subtitle}</Typography>
      </View>
      <Quin pose={pose} size={84} />
    </View>
  );
}

function Total({ value, label }: TotalProps): ReactElement {
  return (
    <View accessible aria-label={`${value} ${label}`} style={styles.total}>
      <Typography
        variant="heading"
        color={colors.textInverse}
        maxFontScale={MAX_TOTAL_FONT_SCALE}
      >
        {value}
      </Typography>
      <Typography
        variant="caption"
        color={colors.textInverse}
        align="center"
        maxFontScale={MAX_TOTAL_FONT_SCALE}
      >
        {label}
      </Typography>
    </View>
  );
}

export function TotalsCard(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useRootNavigation();
  const tally = useFocusedSelector(selectOverallTally);
  const solvedCount = useFocusedSelector(selectSolvedCount);
  const dayCount = useFocusedSelector(selectCompletedDates).length;
  const testCount = useFocusedSelector(selectSubmittedMockAttempts).length;

  if (tally.attemptCount === 0) {
    return (
      <GradientCard>
        <Headline
          title={t('totals.emptyTitle')}
          titleVariant="heading"
          subtitle={t('totals.emptyMessage')}
          pose="greeting"
        />
        <Button
          variant="accent"
          label={t('goToMission')}
          onPress={() => navigation.navigate('Mission')}
        />
      </GradientCard>
    );
  }
  return (
    <GradientCard>
      <Headline
        title={t('number', { value: solvedCount })}
        titleVariant="display"
        subtitle={t('totals.solved', { count: solvedCount })}
        pose="encouraging"
      />
      <View style={styles.totals}>
        <Total
          value={formatAccuracy(calculateAccuracy(tally))}
          label={t('totals.accuracy')}
        />
        <Total
          value={t('number', { value: dayCount })}
          label={t('totals.days', { count: dayCount })}
        />
        <Total
          value={t('number', { value: testCount })}
          label={t('totals.tests', { count: testCount })}
        />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, paddingLeft: spacing.xs },
  totals: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceInverse,
  },
  total: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
});
