import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type StyleProp, type ViewStyle } from 'react-native';
import type {
  BadgeCollection,
  BadgeStatus,
} from '../../domain/badgeCollection';
import { getYearKey } from '../../domain/calendar';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { FilterChips } from '../common/FilterChips';
import { BadgeMonthCard } from './BadgeMonthCard';

/** A longer list offers a filter by year. */
const MAX_UNFILTERED_MONTH_COUNT = 12;

interface BadgeMonthListProps {
  collection: BadgeCollection;
  header?: ReactElement;
  contentStyle: StyleProp<ViewStyle>;
  onSelect(status: BadgeStatus): void;
}

/** A virtualized list with one card for each month, latest first. */
export function BadgeMonthList({
  collection,
  header,
  contentStyle,
  onSelect,
}: BadgeMonthListProps): ReactElement {
  const { t } = useTranslation();
  const { gap } = useScreenMetrics();
  const [yearFilter, setYearFilter] = useState<string | null>(null);
  const { monthKeys } = collection;
  const yearKeys = [...new Set(monthKeys.map(getYearKey))];
  const filters = monthKeys.length > MAX_UNFILTERED_MONTH_COUNT && (
    <FilterChips
      options={[
        { value: null, label: t('all') },
        ...yearKeys.map(yearKey => ({ value: yearKey, label: yearKey })),
      ]}
      selectedValue={yearFilter}
      onSelect={setYearFilter}
    />
  );

  return (
    <FlatList
      data={monthKeys.filter(
        monthKey => yearFilter === null || getYearKey(monthKey) === yearFilter,
      )}
      keyExtractor={monthKey => monthKey}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      contentContainerStyle={[contentStyle, { gap }]}
      ListHeaderComponent={
        header || filters ? (
          <View style={{ gap }}>
            {header}
            {filters}
          </View>
        ) : undefined
      }
      renderItem={({ item }) => (
        <BadgeMonthCard
          collection={collection}
          monthKey={item}
          onSelect={onSelect}
        />
      )}
    />
  );
}
