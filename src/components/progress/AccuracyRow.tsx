import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { colors, sizes, spacing } from '../../config/theme';
import { calculateAccuracy, type Tally } from '../../domain/accuracy';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { formatAccuracy } from '../../i18n/formatters';
import { Icon } from '../common/Icon';
import { MeterBar } from '../common/MeterBar';
import { SpringPressable } from '../common/SpringPressable';
import { Typography } from '../common/Typography';

interface AccuracyRowProps {
  title: string;
  titleVariant?: 'subheading' | 'captionBold';
  overline?: string;
  tally: Tally;
  barColor: string;
  /** Omitted under large text, which needs the width. */
  leading?: ReactNode;
  onPress?(): void;
  /** Set for a row that opens its content in place. */
  isExpanded?: boolean;
}

export function AccuracyRow({
  title,
  titleVariant = 'subheading',
  overline,
  tally,
  barColor,
  leading,
  onPress,
  isExpanded,
}: AccuracyRowProps): ReactElement {
  const { t } = useTranslation('progress');
  const { isSingleColumn } = useScreenMetrics();
  const accuracy = calculateAccuracy(tally);
  const percent = formatAccuracy(accuracy);
  const counts =
    tally.attemptCount > 0
      ? t('accuracy.counts', { ...tally })
      : t('accuracy.untried');
  const label = [overline, title, accuracy !== null && percent, counts]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      {!isSingleColumn && leading}
      <View style={styles.body}>
        {overline !== undefined && (
          <Typography variant="overline" color={colors.textSecondary}>
            {overline}
          </Typography>
        )}
        <View style={styles.titles}>
          <Typography variant={titleVariant} style={styles.title}>
            {title}
          </Typography>
          <Typography variant={titleVariant}>{percent}</Typography>
        </View>
        <MeterBar ratio={accuracy ?? 0} color={barColor} />
        <Typography variant="caption" color={colors.textSecondary}>
          {counts}
        </Typography>
      </View>
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <SpringPressable
      label={label}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <View style={styles.chevron}>
        <Icon
          glyph={isExpanded ? ChevronDownIcon : ChevronRightIcon}
          size={20}
          color={colors.iconMuted}
        />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  body: { flex: 1, gap: 2 },
  titles: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  title: { flex: 1 },
  chevron: { marginHorizontal: -spacing.xs },
});
