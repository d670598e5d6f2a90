import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { TimePickerProps } from '../adapters';
import { clock } from './clock';
import { formatTimeHHmm, getDateAtTime } from './timeOfDay';

/**
 * Opens the system dialog once per mount. The library's own component reopens it
 * whenever a callback prop changes, which resets the selected time.
 */
export function AndroidTimePicker({
  timeHHmm,
  onConfirm,
  onDismiss,
}: TimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: getDateAtTime(clock.getCurrentDate(), timeHHmm),
      onValueChange: (_event, date) => onConfirm(formatTimeHHmm(date)),
      onDismiss,
      onError: onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
