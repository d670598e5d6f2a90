import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BadgeStatus } from '../../domain/badgeCollection';
import { useFocusedSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { useAdapters } from '../../platform/AdaptersContext';
import { selectBadgeCollection } from '../../store/progressSelectors';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { BadgeDetail } from './BadgeDetail';
import { BadgePanes } from './BadgePanes';

export function BadgesScreen({
  navigation,
}: ScreenProps<'Badges'>): ReactElement {
  const { t } = useTranslation('progress');
  const { DialogContainer } = useAdapters();
  const collection = useFocusedSelector(selectBadgeCollection);
  // The selection outlives `isDetailOpen`, so that the dialog keeps its content while it fades out.
  const [selectedStatus, setSelectedStatus] = useState<BadgeStatus | null>(
    null,
  );
  const [isDetailOpen, setDetailOpen] = useState(false);
  const openDetail = useCallback((status: BadgeStatus) => {
    setSelectedStatus(status);
    setDetailOpen(true);
  }, []);
  const closeDetail = (): void => setDetailOpen(false);

  return (
    <Screen header={<ScreenHeader title={t('badges.title')} />}>
      <BadgePanes collection={collection} onSelect={openDetail} />
      {selectedStatus && (
        <DialogContainer visible={isDetailOpen} onDismiss={closeDetail}>
          <BadgeDetail
            collection={collection}
            status={selectedStatus}
            onOpenMission={() => {
              closeDetail();
              navigation.navigate('Mission');
            }}
            onClose={closeDetail}
          />
        </DialogContainer>
      )}
    </Screen>
  );
}
