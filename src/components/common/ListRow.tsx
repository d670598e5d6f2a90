import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { colors, sizes, spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { PressableCard, type CardTone } from './Card';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Typography } from './Typography';

interface ListRowProps {
  title: string;
  onPress(): void;
  overline?: string;
  subtitle?: string;
  /** Truncates a title that is an excerpt. */
  titleLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  detail?: ReactNode;
  /** What `leading`, `trailing` and `detail` tell a sighted user, for screen readers. */
  statusLabel?: string;
  /** Set for a row that opens its content in place. */
  isExpanded?: boolean;
}

interface ListRowCardProps extends ListRowProps {
  tone?: CardTone;
}

function buildLabel({
  overline,
  title,
  subtitle,
  statusLabel,
}: ListRowProps): string {
  return [overline, title, subtitle, statusLabel].filter(Boolean).join(', ');
}

function RowContent({
  title,
  overline,
  subtitle,
  titleLineCount,
  leading,
  trailing,
  detail,
  isExpanded,
}: ListRowProps): ReactElement {
  const { isSingleColumn } = useScreenMetrics();
  return (
    <>
      {leading}
      <View style={styles.texts}>
        {overline !== undefined && (
          <Typography variant="overline" color={colors.textSecondary}>
            {overline}
          </Typography>
        )}
        {/* An excerpt can contain math symbols, which the heading font lacks. */}
        <Typography
          variant={titleLineCount === undefined ? 'subheading' : 'bodyBold'}
          numberOfLines={titleLineCount}
        >
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="caption" color={colors.textSecondary}>
            {subtitle}
          </Typography>
        )}
        {detail}
        {isSingleColumn && (
          <View style={styles.stackedTrailing}>{trailing}</View>
        )}
      </View>
      {!isSingleColumn && trailing}
      <Icon
        glyph={isExpanded ? ChevronDownIcon : ChevronRightIcon}
        size={20}
        color={colors.iconMuted}
      />
    </>
  );
}

/** A row that opens something, for use inside a `RowList`. */
export function ListRow(props: ListRowProps): ReactElement {
  return (
    <SpringPressable
      label={buildLabel(props)}
      aria-expanded={props.isExpanded}
      onPress={() => props.onPress()}
      style={styles.row}
    >
      <RowContent {...props} />
    </SpringPressable>
  );
}

/** A row that opens something, as a card of its own. */
export function ListRowCard({
  tone,
  ...rowProps
}: ListRowCardProps): ReactElement {
  const { gap } = useScreenMetrics();
  return (
    <PressableCard
      tone={tone}
      label={buildLabel(rowProps)}
      aria-expanded={rowProps.isExpanded}
      onPress={() => rowProps.onPress()}
      style={[styles.row, styles.card, { padding: gap }]}
    >
      <RowContent {...rowProps} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  card: { width: '100%' },
  texts: { flex: 1, paddingLeft: spacing.xs },
  stackedTrailing: { alignItems: 'flex-start' },
});
