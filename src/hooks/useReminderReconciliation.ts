import { useCallback } from 'react';
import { reconcileReminder } from '../store/reminderThunks';
import { useForegroundEffect } from './useForegroundEffect';
import { useAppDispatch } from './useStore';

/** Reconciles the reminder at launch and on every return to the foreground. */
export function useReminderReconciliation(): void {
  const dispatch = useAppDispatch();
  useForegroundEffect(
    useCallback(() => dispatch(reconcileReminder()), [dispatch]),
  );
}
