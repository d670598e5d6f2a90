import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EraserIcon from 'lucide-react-native/icons/eraser';
import InfoIcon from 'lucide-react-native/icons/info';
import { tones } from '../../config/theme';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../common/Card';
import { CardGroup } from '../common/CardGroup';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { QuinCallout } from '../common/QuinCallout';
import { Divider } from '../common/RowList';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollPanes } from '../common/ScrollPanes';
import { Typography } from '../common/Typography';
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
            <Card>
              <ListRow
                title={t('about.title')}
                subtitle={t('about.subtitle')}
                leading={<IconTile icon={InfoIcon} tone={tones.primary} />}
                onPress={() => navigation.navigate('About')}
              />
              <Divider />
              <ListRow
                title={t('reset.title')}
                subtitle={t('reset.subtitle')}
                leading={
                  <IconTile icon={EraserIcon} tone={tones.destructive} />
                }
                onPress={() => setResetOpen(true)}
              />
            </Card>
            <QuinCallout pose="encouraging" tone="surface">
              <Typography>{t('privacyNote')}</Typography>
            </QuinCallout>
          </CardGroup>
        }
      />
      {isResetOpen && <ResetDialog onClose={() => setResetOpen(false)} />}
    </Screen>
  );
}
