import { useState } from 'react';
import { getTrack } from '../catalog/tracks';
import { selectSettings } from '../store/settingsSelectors';
import { chooseTrack } from '../store/settingsThunks';
import type { Track } from '../types/content';
import { useHaptics } from './useHaptics';
import { useRootNavigation } from './useRootNavigation';
import { useSave } from './useSave';
import { useAppSelector } from './useStore';

interface TrackSelection {
  /** Null during onboarding, until the student picks one. */
  selectedTrack: Track | null;
  hasSaveFailed: boolean;
  selectTrack(trackId: string): void;
  confirmTrack(): Promise<void>;
}

export function useTrackSelection(): TrackSelection {
  const navigation = useRootNavigation();
  const haptics = useHaptics();
  const { save, hasSaveFailed } = useSave();
  const { onboarded, activeTrackId } = useAppSelector(selectSettings);
  const [selectedTrack, setSelectedTrack] = useState(
    onboarded ? getTrack(activeTrackId) : null,
  );

  return {
    selectedTrack,
    hasSaveFailed,
    selectTrack(trackId) {
      haptics.playSelection();
      setSelectedTrack(getTrack(trackId));
    },
    async confirmTrack() {
      if (selectedTrack === null) {
        return;
      }
      const { saved } = await save(chooseTrack(selectedTrack.id));
      // At the end of onboarding, the navigator itself switches to Home.
      if (saved && onboarded) {
        navigation.popTo('Home');
      }
    },
  };
}
