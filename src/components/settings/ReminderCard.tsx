import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BellIcon from 'lucide-react-native/icons/bell';
import ClockIcon from 'lucide-react-native/icons/clock';
import { tones } from '../../config/theme';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { formatTimeOfDay } from '../../i18n/formatters';
import { useAdapters } from '../../platform/AdaptersContext';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice, SaveErrorNotice } from '../common/Notice';
import { Divider } from '../common/RowList';
import { SwitchRow } from '../common/SwitchRow';

function PermissionNote(): ReactElement {
  const { t } = useTranslation('settings');
  const { openSystemSettings } = useAdapters();
  const [hasOpenFailed, setOpenFailed] = useState(false);

  async function openSettings(): Promise<void> {
    try {
      await openSystemSettings();
      setOpenFailed(false);
    } catch {
      setOpenFailed(true);
    }
  }

  return (
    <>
      <Notice message={t('reminder.permissionNote')} />
      <Button
        variant="secondary"
        size="small"
        label={t('reminder.openSystemSettings')}
        onPress={openSettings}
      />
      {hasOpenFailed && <Notice message={t('reminder.openFailed')} />}
    </>
  );
}

export function ReminderCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { TimePicker } = useAdapters();
  const reminder = useReminderSettings();
  const [isPickerOpen, setPickerOpen] = useState(false);

  return (
    <>
      <Card>
        <SwitchRow
          title={t('common:dailyReminder')}
          subtitle={t('reminder.subtitle')}
          leading={<IconTile icon={BellIcon} tone={tones.warning} />}
          isOn={reminder.isOn}
          onChange={reminder.setOn}
        />
        {reminder.isPermissionDenied && <PermissionNote />}
        {reminder.hasSaveFailed && <SaveErrorNotice />}
        <Divider />
        <ListRow
          title={t('reminder.time')}
          subtitle={formatTimeOfDay(reminder.timeHHmm)}
          leading={
            <IconTile
              icon={ClockIcon}
              tone={reminder.isOn ? tones.primary : tones.neutral}
            />
          }
          onPress={() => setPickerOpen(true)}
        />
      </Card>
      {isPickerOpen && (
        <TimePicker
          timeHHmm={reminder.timeHHmm}
          onConfirm={timeHHmm => {
            setPickerOpen(false);
            reminder.setTime(timeHHmm);
          }}
          onDismiss={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
