import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMissedProblems } from '../../hooks/useMissedProblems';
import { useAppSelector } from '../../hooks/useStore';
import { useTodayMission } from '../../hooks/useTodayMission';
import type { ScreenProps } from '../../navigation/routes';
import { selectActiveTrack } from '../../store/settingsSelectors';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { MissedProblemList } from './MissedProblemList';

const MAX_RETRY_COUNT = 5;

export function ReviewScreen({
  navigation,
}: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation('practice');
  const missedProblems = useMissedProblems();
  const { competitionId } = useAppSelector(selectActiveTrack);
  const isMissionDone = useTodayMission(competitionId)?.status === 'done';
  const header = <ScreenHeader title={t('review.title')} />;

  if (missedProblems.totalCount === 0) {
    return (
      <Screen header={header}>
        <ScreenScrollView>
          <EmptyState
            pose="resting"
            title={t('review.emptyTitle')}
            message={t('review.emptyMessage')}
            action={{
              label: t(
                isMissionDone
                  ? 'summary.keepPracticing'
                  : 'review.startMission',
              ),
              onPress: () => navigation.navigate('Mission'),
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  const problemIds = missedProblems.items
    .slice(0, MAX_RETRY_COUNT)
    .map(item => item.problemId);
  const footer = (
    <ScreenFooter>
      <Button
        label={t('review.retry', { count: problemIds.length })}
        onPress={() =>
          navigation.navigate('ProblemSet', { problemIds, mode: 'review' })
        }
      />
    </ScreenFooter>
  );
  return (
    <Screen header={header} footer={footer}>
      <MissedProblemList missedProblems={missedProblems} />
    </Screen>
  );
}
