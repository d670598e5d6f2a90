import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EraserIcon from 'lucide-react-native/icons/eraser';
import InfoIcon from 'lucide-react-native/icons/info';
import { tones } from '../../config/theme';
import type { ScreenProps } from '../../navigation/routes';
import { CardGroup } from '../common/CardGroup';
import { IconTile } from '../common/IconTile';
import { ListRowCard } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollPanes } from '../common/ScrollPanes';
import { PracticeSettingsCard } from './PracticeSettingsCard';
import { ReminderCard } from './ReminderCard';
import { ResetDialog } from './ResetDialog';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const [isResetOpen, setResetOpen] = useState(false);
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <ScrollPanes
        primary={
          <>
            <CardGroup title={t('sections.reminder')}>
              <ReminderCard />
            </CardGroup>
            <CardGroup title={t('sections.practice')}>
              <PracticeSettingsCard />
            </CardGroup>
          </>
        }
        secondary={
          <CardGroup title={t('sections.app')}>
            <ListRowCard
              title={t('about.title')}
              subtitle={t('about.subtitle')}
              leading={<IconTile icon={InfoIcon} tone={tones.primary} />}
              onPress={() => navigation.navigate('About')}
            />
            <ListRowCard
              title={t('reset.title')}
              subtitle={t('reset.subtitle')}
              leading={<IconTile icon={EraserIcon} tone={tones.destructive} />}
              onPress={() => setResetOpen(true)}
            />
          </CardGroup>
        }
      />
      {isResetOpen && <ResetDialog onClose={() => setResetOpen(false)} />}
    </Screen>
  );
}
