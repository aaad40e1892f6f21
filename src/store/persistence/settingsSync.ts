import type { Settings } from '../../session/settings';
import { settingsRead } from '../settingsSlice';
import type { AppStore } from '../store';
import { settingsFormat } from './format';
import type { OpenRecord, Sync } from './studySync';

export function createSettingsSync(store: AppStore, open: OpenRecord): Sync {
  const record = open(settingsFormat);
  const isUnsaved = (): boolean => store.getState().settings !== record.value;

  return {
    async pull() {
      const known = record.value;
      if (!(await record.read())) return;
      // What was changed here wins, and the rest is as another tab left it.
      const own = Object.entries(store.getState().settings).filter(
        ([name, value]) => value !== known[name as keyof Settings],
      );
      store.dispatch(
        settingsRead(own.length > 0 ? { ...record.value, ...Object.fromEntries(own) } : record.value),
      );
    },
    isUnsaved,
    async push() {
      if (isUnsaved() || record.trouble === 'damaged') await record.write(store.getState().settings);
    },
  };
}
