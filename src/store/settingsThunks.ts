import { getTrack } from '../catalog/tracks';
import { needsRedraw, redrawMission } from '../domain/missions';
import { settingsSchema } from '../storage/recordSchemas';
import type { Settings } from '../types/records';
import { selectDecks } from './deckSelectors';
import { createDeckSource } from './deckSource';
import { settingsUpdated, trackChosen } from './events';
import { selectMission } from './missionSelectors';
import { selectToday } from './sessionSelectors';
import { selectSettings } from './settingsSelectors';
import { runTransaction } from './transaction';
import type { SaveThunk } from './types';

type SettingsPatch = Partial<Omit<Settings, 'activeTrackId' | 'onboarded'>>;

/**
 * Activates `trackId` and completes onboarding. The unanswered problems of its
 * competition's mission for today are redrawn if they are from another track.
 */
export function chooseTrack(trackId: string): SaveThunk {
  return runTransaction((state, now) => {
    const { competitionId } = getTrack(trackId);
    const settings = {
      ...selectSettings(state),
      activeTrackId: trackId,
      onboarded: true,
    };
    const source = createDeckSource(trackId, now);
    const mission = selectMission(state, competitionId, selectToday(state));
    const missionUpdate =
      mission && needsRedraw(mission, source)
        ? redrawMission(mission, selectDecks(state), source)
        : undefined;
    return {
      event: trackChosen({ settings, missionUpdate }),
      value: undefined,
    };
  });
}

/** Rejects if `patch` would make the settings fail validation at the next launch. */
export function updateSettings(patch: SettingsPatch): SaveThunk {
  return runTransaction(state => {
    const settings = settingsSchema.parse({
      ...selectSettings(state),
      ...patch,
    });
    return { event: settingsUpdated(settings), value: undefined };
  });
}
