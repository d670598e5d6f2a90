import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { MockTestHistory } from '../../hooks/useMockTestHistory';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import {
  useContentFrameStyle,
  useScrollContentStyle,
} from '../common/contentFrame';
import { FilterChips } from '../common/FilterChips';
import { SegmentedControl } from '../common/SegmentedControl';
import { HistoryList } from './HistoryList';
import { ScoreTrendCard } from './ScoreTrendCard';
import { SkillHistoryCard } from './SkillHistoryCard';

const VIEWS = ['tests', 'skills'] as const;

interface HistoryPanesProps {
  history: MockTestHistory;
}

/** Two panes show the skills beside the tests. One column switches between them. */
export function HistoryPanes({ history }: HistoryPanesProps): ReactElement {
  const { mockAttempts, mockLabels, labelFilter, setLabelFilter } = history;
  const { t } = useTranslation(['mockTestResult', 'common']);
  const { isTwoPane, gap } = useScreenMetrics();
  const frameStyle = useContentFrameStyle();
  const contentStyle = useScrollContentStyle();
  const [view, setView] = useState<(typeof VIEWS)[number]>('tests');

  const filters = mockLabels.length > 1 && (
    <FilterChips
      options={[
        { value: null, label: t('common:all') },
        ...mockLabels.map(label => ({ value: label, label })),
      ]}
      selectedValue={labelFilter}
      onSelect={setLabelFilter}
    />
  );
  // The key returns the graph to its latest page when the filter changes.
  const trendCard = (
    <ScoreTrendCard key={labelFilter} mockAttempts={mockAttempts} />
  );
  const skillCard = <SkillHistoryCard mockAttempts={mockAttempts} />;

  if (isTwoPane) {
    const { paddingBottom } = contentStyle;
    return (
      <View style={[frameStyle, styles.fill, { gap }]}>
        {filters}
        <View style={styles.panes}>
          <View style={styles.fill}>
            <HistoryList
              key={labelFilter}
              mockAttempts={mockAttempts}
              header={<View style={styles.listHeader}>{trendCard}</View>}
              contentStyle={{ paddingBottom }}
            />
          </View>
          <ScrollView
            style={styles.fill}
            contentContainerStyle={{ paddingBottom }}
          >
            {skillCard}
          </ScrollView>
        </View>
      </View>
    );
  }
  return (
    <HistoryList
      mockAttempts={view === 'tests' ? mockAttempts : []}
      contentStyle={contentStyle}
      header={
        <View style={[styles.listHeader, { gap }]}>
          {filters}
          {trendCard}
          <SegmentedControl
            options={VIEWS.map(value => ({
              value,
              label: t(`history.views.${value}`),
            }))}
            selectedValue={view}
            onSelect={setView}
          />
          {view === 'skills' && skillCard}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  listHeader: { paddingBottom: spacing.lg },
});
