import { useMemo, type ReactElement } from 'react';
import {
  SectionList,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { borderWidths, colors, radii, spacing } from '../../config/theme';
import { groupByMonth } from '../../domain/mockTestReview/history';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useFocusedSelector } from '../../hooks/useStore';
import { formatDate } from '../../i18n/formatters';
import { selectMissContext } from '../../store/mockTestHistorySelectors';
import type { SubmittedMockAttempt } from '../../types/records';
import { Divider } from '../common/RowList';
import { Typography } from '../common/Typography';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  /** Oldest first. */
  mockAttempts: readonly SubmittedMockAttempt[];
  header?: ReactElement;
  contentStyle: StyleProp<ViewStyle>;
}

/** A virtualized list with one card for each month. Each row draws its own part of the card. */
export function HistoryList({
  mockAttempts,
  header,
  contentStyle,
}: HistoryListProps): ReactElement {
  const { gap } = useScreenMetrics();
  const missContext = useFocusedSelector(selectMissContext);
  const sections = useMemo(
    () =>
      groupByMonth(mockAttempts).map(group => ({
        key: group.monthKey,
        data: group.mockAttempts,
      })),
    [mockAttempts],
  );
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <Typography
          variant="overline"
          role="heading"
          color={colors.textSecondary}
          style={styles.month}
        >
          {formatDate(section.key, 'monthWithYear')}
        </Typography>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            { paddingHorizontal: gap },
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          <HistoryRow mockAttempt={item} missContext={missContext} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  row: {
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    borderLeftWidth: borderWidths.regular,
    borderRightWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: spacing.md,
    borderTopWidth: borderWidths.regular,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: borderWidths.regular,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
