import type { Haptics } from '../platform/adapters';
import { useAdapters } from '../platform/AdaptersContext';
import { selectSettings } from '../store/settingsSelectors';
import { useAppSelector } from './useStore';

const SILENT_HAPTICS: Haptics = { playSelection() {}, playSuccess() {} };

/** Returns haptics that follow `Settings.hapticsOn`. */
export function useHaptics(): Haptics {
  const { haptics } = useAdapters();
  const hapticsOn = useAppSelector(state => selectSettings(state).hapticsOn);
  return hapticsOn ? haptics : SILENT_HAPTICS;
}
