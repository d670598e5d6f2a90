import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getConceptSummary } from '../../catalog/concepts';
import type { MissedProblems } from '../../hooks/useMissedProblems';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { CardList } from '../common/CardList';
import { FilterChips } from '../common/FilterChips';
import { ConceptChip } from '../problem/ConceptChip';
import { MissedProblemRow } from './MissedProblemRow';

interface MissedProblemListProps {
  missedProblems: MissedProblems;
}

export function MissedProblemList({
  missedProblems,
}: MissedProblemListProps): ReactElement {
  const { items, totalCount, conceptCounts, conceptFilter, setConceptFilter } =
    missedProblems;
  const { t } = useTranslation(['practice', 'common']);
  const { gap } = useScreenMetrics();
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
    <CardList
      items={items}
      getKey={item => item.problemId}
      header={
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
      renderCard={item => <MissedProblemRow item={item} />}
    />
  );
}
