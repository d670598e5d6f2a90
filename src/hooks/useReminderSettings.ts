import {
  changeReminderTime,
  disableReminder,
  enableReminder,
} from '../store/reminderThunks';
import { selectSettings } from '../store/settingsSelectors';
import { usePendingValue } from './usePendingValue';
import { useSave } from './useSave';
import { useAppSelector } from './useStore';

interface ReminderSettings {
  isOn: boolean;
  timeHHmm: string;
  isPermissionDenied: boolean;
  hasSaveFailed: boolean;
  setOn(isOn: boolean): void;
  setTime(timeHHmm: string): void;
}

export function useReminderSettings(): ReminderSettings {
  const settings = useAppSelector(selectSettings);
  const { save, hasSaveFailed } = useSave();
  const [isOn, setOn] = usePendingValue(settings.reminderOn, reminderOn =>
    save(reminderOn ? enableReminder() : disableReminder()),
  );
  const [timeHHmm, setTime] = usePendingValue(settings.reminderTime, time =>
    save(changeReminderTime(time)),
  );
  return {
    isOn,
    timeHHmm,
    isPermissionDenied: settings.reminderPermissionDenied ?? false,
    hasSaveFailed,
    setOn,
    setTime,
  };
}
