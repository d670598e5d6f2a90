import type { Haptics } from '../platform/adapters';
import { useAdapters } from '../platform/AdaptersContext';
import { useAppSelector } from './useStore';

const SILENT_HAPTICS: Haptics = { playSelection() {}, playSuccess() {} };

/** Returns haptics that follow `Settings.hapticsOn`. */
export function useHaptics(): Haptics {
  const { haptics } = useAdapters();
  const hapticsOn = useAppSelector(state => state.records.settings.hapticsOn);
  return hapticsOn ? haptics : SILENT_HAPTICS;
}
