import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { getSubmissionDate } from '../../domain/mockTestReview/history';
import { useMockTestResult } from '../../hooks/useMockTestResult';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { formatDate } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { HeroScreen } from '../common/HeroScreen';
import { Screen } from '../common/Screen';
import { ScrollPanes } from '../common/ScrollPanes';
import { SegmentedControl } from '../common/SegmentedControl';
import { OverviewTab } from './OverviewTab';
import { PaceTab } from './PaceTab';
import { QuestionsTab } from './QuestionsTab';
import { ResultFooter } from './ResultFooter';
import { ResultHeader } from './ResultHeader';
import { ResultHero } from './ResultHero';
import { ResultStatistics } from './ResultStatistics';
import { ScorePane } from './ScorePane';

const TABS = ['overview', 'questions', 'pace'] as const;
type Tab = (typeof TABS)[number];

const TAB_COMPONENTS = {
  overview: OverviewTab,
  questions: QuestionsTab,
  pace: PaceTab,
};

export function MockTestResultScreen({
  route,
}: ScreenProps<'MockTestResult'>): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const { isTwoPane, paneWidth } = useScreenMetrics();
  const result = useMockTestResult(route.params.mockAttemptId);
  const [tab, setTab] = useState<Tab>('overview');
  const scrollRef = useRef<ScrollView>(null);
  const { review } = result;
  const { mockAttempt, track } = review;
  const date = getSubmissionDate(mockAttempt);
  const subtitle = t('hero.subtitle', { date: formatDate(date, 'medium') });
  const TabContent = TAB_COMPONENTS[tab];

  const footer = <ResultFooter review={review} />;
  const tabs = (
    <View style={[styles.tabs, { width: paneWidth }]}>
      <SegmentedControl
        options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
        selectedValue={tab}
        onSelect={nextTab => {
          setTab(nextTab);
          scrollRef.current?.scrollTo({ y: 0, animated: false });
        }}
      />
    </View>
  );

  if (isTwoPane) {
    return (
      <Screen
        header={
          <ResultHeader
            title={track.mockLabel}
            subtitle={subtitle}
            trailing={tabs}
          />
        }
        footer={footer}
      >
        <ScrollPanes
          primary={<ScorePane review={review} />}
          secondary={<TabContent result={result} />}
          secondaryScrollRef={scrollRef}
        />
      </Screen>
    );
  }
  // The table and the chart need the hero's space, so the score moves into the
  // header. The tabs stay mounted, which keeps a screen reader's focus on them.
  const isOverview = tab === 'overview';
  const header = isOverview ? (
    <ResultHeader isInverse title={track.mockLabel} subtitle={subtitle} />
  ) : (
    <ResultHeader
      isInverse
      title={t('hero.score', {
        score: mockAttempt.score,
        maxScore: mockAttempt.maxScore,
      })}
      subtitle={t('testLabel', {
        mockLabel: track.mockLabel,
        date: formatDate(date, 'short'),
      })}
    />
  );
  return (
    <HeroScreen
      competitionId={track.competitionId}
      header={header}
      hero={isOverview && <ResultHero review={review} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      {isOverview && <ResultStatistics review={review} />}
      {tabs}
      <TabContent result={result} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { alignSelf: 'center' },
});
