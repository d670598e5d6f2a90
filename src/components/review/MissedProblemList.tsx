import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { getConceptSummary } from '../../catalog/concepts';
import type { MissedProblems } from '../../hooks/useMissedProblems';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useScrollContentStyle } from '../common/contentFrame';
import { FilterChips } from '../common/FilterChips';
import { ConceptChip } from '../problem/ConceptChip';
import { MissedProblemRow } from './MissedProblemRow';
import { spacing } from '../../config/theme';

interface MissedProblemListProps {
  missedProblems: MissedProblems;
}

export function MissedProblemList({
  missedProblems,
}: MissedProblemListProps): ReactElement {
  const { items, totalCount, conceptCounts, conceptFilter, setConceptFilter } =
    missedProblems;
  const { t } = useTranslation(['practice', 'common']);
  const { isTwoPane, paneWidth, gap } = useScreenMetrics();
  const contentStyle = useScrollContentStyle();
  const columnCount = isTwoPane ? 2 : 1;
  const filterOptions = [
    {
      value: null,
      label: t('review.filter', { title: t('common:all'), count: totalCount }),
    },
    ...conceptCounts.map(({ conceptId, count }) => ({
      value: conceptId,
      label: t('review.filter', {
        title: getConceptSummary(conceptId).title,
        count,
      }),
    })),
  ];

  return (
    <FlatList
      // FlatList cannot change its column count while it is mounted.
      key={columnCount}
      data={items}
      keyExtractor={item => item.problemId}
      numColumns={columnCount}
      columnWrapperStyle={isTwoPane ? { gap: spacing.xl } : undefined}
      contentContainerStyle={[contentStyle, { gap }]}
      windowSize={5}
      ListHeaderComponent={
        <View style={{ gap }}>
          <FilterChips
            options={filterOptions}
            selectedValue={conceptFilter}
            onSelect={setConceptFilter}
          />
          {conceptFilter !== null && (
            <ConceptChip conceptId={conceptFilter} tone="notice" />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <View style={isTwoPane && { width: paneWidth }}>
          <MissedProblemRow item={item} />
        </View>
      )}
    />
  );
}
