import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import { tones } from '../../config/theme';
import { useMockTestHistory } from '../../hooks/useMockTestHistory';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFocusedSelector } from '../../hooks/useStore';
import { selectSubmittedMockAttempts } from '../../store/mockTestSelectors';
import { CardGroup } from '../common/CardGroup';
import { IconTile } from '../common/IconTile';
import { ListRowCard } from '../common/ListRow';
import { ScoreTrendCard } from '../mockTestHistory/ScoreTrendCard';

/** The trend of the active track's format, or of every test if that format has none. */
export function MockScoreCards(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useRootNavigation();
  const { mockAttempts, labelFilter } = useMockTestHistory();
  const testCount = useFocusedSelector(selectSubmittedMockAttempts).length;

  if (testCount === 0) {
    return (
      <ListRowCard
        title={t('mockTests.title')}
        subtitle={t('mockTests.empty')}
        leading={<IconTile icon={ChartLineIcon} tone={tones.primary} />}
        onPress={() => navigation.navigate('MockTestIntro')}
      />
    );
  }
  return (
    <CardGroup
      title={
        labelFilter === null
          ? t('mockTests.title')
          : t('mockTests.titleWithFormat', { mockLabel: labelFilter })
      }
    >
      <ScoreTrendCard mockAttempts={mockAttempts} />
      <ListRowCard
        title={t('mockTests.history')}
        subtitle={t('mockTests.testCount', { count: testCount })}
        leading={<IconTile icon={ChartLineIcon} tone={tones.primary} />}
        onPress={() => navigation.navigate('MockTestHistory')}
      />
    </CardGroup>
  );
}
