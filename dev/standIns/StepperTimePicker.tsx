import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { ConfirmDialog } from '../../src/components/common/ConfirmDialog';
import { IconButton } from '../../src/components/common/IconButton';
import { Typography } from '../../src/components/common/Typography';
import { spacing } from '../../src/config/theme';
import type { TimePickerProps } from '../../src/platform/adapters';

const MINUTES_PER_DAY = 24 * 60;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function StepperTimePicker({
  timeHHmm,
  onConfirm,
  onDismiss,
}: TimePickerProps): ReactElement {
  const [initialHour, initialMinute] = timeHHmm.split(':').map(Number);
  const [minuteOfDay, setMinuteOfDay] = useState(
    initialHour * 60 + initialMinute,
  );
  const hour = Math.floor(minuteOfDay / 60);
  const minuteText = padTwoDigits(minuteOfDay % 60);
  const addMinutes = (minuteCount: number): void =>
    setMinuteOfDay(
      (minuteOfDay + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY,
    );
  const columns = [
    { unit: 'One hour', stepMinutes: 60, text: String(hour % 12 || 12) },
    { unit: 'Five minutes', stepMinutes: 5, text: minuteText },
    {
      unit: 'Twelve hours',
      stepMinutes: MINUTES_PER_DAY / 2,
      text: hour < 12 ? 'AM' : 'PM',
    },
  ];

  return (
    <ConfirmDialog
      visible
      title="Reminder time"
      message="When do you like to practice?"
      confirmLabel="Done"
      onConfirm={() => onConfirm(`${padTwoDigits(hour)}:${minuteText}`)}
      onCancel={onDismiss}
    >
      <View style={styles.columns}>
        {columns.map(({ unit, stepMinutes, text }) => (
          <View key={unit} style={styles.column}>
            <IconButton
              label={`${unit} later`}
              icon={ChevronUpIcon}
              onPress={() => addMinutes(stepMinutes)}
            />
            <Typography variant="title" maxFontScale={1.2}>
              {text}
            </Typography>
            <IconButton
              label={`${unit} earlier`}
              icon={ChevronDownIcon}
              onPress={() => addMinutes(-stepMinutes)}
            />
          </View>
        ))}
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingBottom: spacing.sm,
  },
  column: { alignItems: 'center', gap: spacing.sm },
});
