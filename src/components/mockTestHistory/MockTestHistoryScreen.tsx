import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMockTestHistory } from '../../hooks/useMockTestHistory';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { HistoryPanes } from './HistoryPanes';

export function MockTestHistoryScreen({
  navigation,
}: ScreenProps<'MockTestHistory'>): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const history = useMockTestHistory();
  return (
    <Screen header={<ScreenHeader title={t('history.title')} />}>
      {history.mockAttempts.length > 0 ? (
        <HistoryPanes history={history} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            pose="teaching"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{
              label: t('history.emptyAction'),
              onPress: () => navigation.popTo('MockTestIntro'),
            }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
