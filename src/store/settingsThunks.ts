import { getTrack } from '../catalog/tracks';
import { needsRedraw, redrawMission } from '../domain/missions';
import { settingsSchema } from '../storage/recordSchemas';
import { beginReset, finishPendingReset } from '../storage/reset';
import type { Settings } from '../types/records';
import { selectDecks } from './deckSelectors';
import { createDeckSource } from './deckSource';
import { recordsReset, settingsUpdated, trackChosen } from './events';
import { selectMission } from './missionSelectors';
import { selectLoadState, selectToday } from './sessionSelectors';
import { loadStateChanged } from './sessionSlice';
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

function deleteRecords(): SaveThunk {
  return (dispatch, getState, { storage, storageQueue }) =>
    storageQueue.enqueue(async () => {
      if (selectLoadState(getState()).status !== 'ready') {
        return { saved: false };
      }
      try {
        await beginReset(storage);
      } catch {
        return { saved: false };
      }
      try {
        await finishPendingReset(storage);
      } catch {
        // The next load finishes the reset and would delete anything saved
        // before then, so writes stop until it has run.
        dispatch(loadStateChanged({ status: 'failed' }));
        return { saved: false };
      }
      dispatch(recordsReset());
      return { saved: true, value: undefined };
    });
}

/**
 * Cancels the reminder, then deletes every record. The reminder goes first
 * because its id is deleted too, and outside the storage queue so that a slow
 * notifier delays no other save.
 */
export function resetRecords(): SaveThunk {
  return async (dispatch, getState, { notifier }) => {
    const { notificationId } = selectSettings(getState());
    if (notificationId !== undefined) {
      try {
        await notifier.cancel(notificationId);
      } catch {
        return { saved: false };
      }
    }
    return dispatch(deleteRecords());
  };
}
