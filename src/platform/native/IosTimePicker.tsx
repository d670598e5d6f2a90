import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { colors } from '../../config/theme';
import type { TimePickerProps } from '../adapters';
import { clock } from './clock';
import { formatTimeHHmm, getDateAtTime } from './timeOfDay';

export function IosTimePicker({
  timeHHmm,
  onConfirm,
  onDismiss,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(() =>
    getDateAtTime(clock.getCurrentDate(), timeHHmm),
  );

  return (
    <ConfirmDialog
      visible
      title={t('dailyReminder')}
      message={t('reminderTimePrompt')}
      confirmLabel={t('done')}
      onConfirm={() => onConfirm(formatTimeHHmm(selectedDate))}
      onCancel={onDismiss}
    >
      <DateTimePicker
        mode="time"
        display="spinner"
        themeVariant="light"
        textColor={colors.text}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.spinner}
      />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
