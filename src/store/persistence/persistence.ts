import type { KeyValueStorage } from '../../device/storage';
import { withStorageLock } from '../../device/storageLock';
import { troubleFound } from '../storageSlice';
import type { AppStore } from '../store';
import { createSettingsSync } from './settingsSync';
import { StoredRecord } from './storedRecord';
import { createStudySync, type OpenRecord } from './studySync';

export interface Persistence {
  /** Reads what another tab has written and saves what is unsaved. Resolves when that is done or has failed. */
  sync(): Promise<void>;
  stop(): void;
}

/** Keeps storage up to date with the store, which the first sync loads. Rounds run one at a time, so writes land in order. */
export function persist(store: AppStore, storage: KeyValueStorage, onSaveFailed: () => void): Persistence {
  const open: OpenRecord = (format) =>
    new StoredRecord(storage, format, (trouble) => store.dispatch(troubleFound(trouble)));
  const parts = [createStudySync(store, open), createSettingsSync(store, open)];
  let latest = Promise.resolve();
  let isWaiting = false;

  async function runRound(): Promise<void> {
    isWaiting = false;
    await Promise.all(parts.map((part) => part.pull()));
    const results = await Promise.allSettled(parts.map((part) => part.push()));
    // A failure that leaves nothing unsaved was only in folding the journal, which the next round tries again.
    if (results.some(({ status }, at) => status === 'rejected' && parts[at]?.isUnsaved())) onSaveFailed();
  }

  function sync(): Promise<void> {
    if (!isWaiting) latest = latest.then(() => withStorageLock(runRound)).catch(onSaveFailed);
    isWaiting = true;
    return latest;
  }

  let seen = store.getState();
  const stop = store.subscribe(() => {
    const { study, settings } = store.getState();
    const isNew =
      study.position !== seen.study.position ||
      study.unsaved !== seen.study.unsaved ||
      settings !== seen.settings;
    seen = store.getState();
    if (isNew && parts.some((part) => part.isUnsaved())) void sync();
  });
  return { sync, stop };
}
