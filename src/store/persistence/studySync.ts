import { applyChanges, type LayeredProgress } from '../../session/progress';
import type { AppStore } from '../store';
import { positionRead, progressRead, saved, type Position } from '../studySlice';
import { appendToLog } from './answerLog';
import { answerLogFormat, progressFormat, sessionFormat, type RecordFormat } from './format';
import type { StoredRecord } from './storedRecord';

/** The journal is folded into progress when a session closes, or at this many changes. */
const LONGEST_JOURNAL = 1000;

export type OpenRecord = <Value>(format: RecordFormat<Value>) => StoredRecord<Value>;

export interface Sync {
  /** Takes in whatever is stored and not yet known here. */
  pull(): Promise<void>;
  isUnsaved(): boolean;
  push(): Promise<void>;
}

/**
 * Each answer is written at once, with its changes to progress, in the small session record: one write, so it is
 * stored whole or not at all. The large progress record catches up from that journal, and notes how far it got.
 */
export function createStudySync(store: AppStore, open: OpenRecord): Sync {
  const [session, progress, log] = [open(sessionFormat), open(progressFormat), open(answerLogFormat)];
  let storedPosition: Position = store.getState().study.position;
  let unconfirmed: { serial: number; changes: number; closedSessions: number } | undefined;

  function storedProgress(): LayeredProgress {
    const { through, words } = progress.value;
    const changes = session.value.journal.flatMap((entry) => (entry.serial > through ? entry.changes : []));
    return applyChanges({ base: words, recent: {} }, changes);
  }

  async function pull(): Promise<void> {
    const isChanged = await session.read();
    if (!isChanged && progress.isWritable) return;
    if (!(await progress.read()) && !isChanged) return;
    // A write can land and still report failure; its changes must not be stored again.
    if (unconfirmed && session.value.journal.some(({ serial }) => serial === unconfirmed?.serial))
      store.dispatch(saved(unconfirmed));
    unconfirmed = undefined;
    store.dispatch(progressRead(storedProgress()));
    if (store.getState().study.position === storedPosition) {
      storedPosition = { session: session.value.session, places: session.value.places };
      store.dispatch(positionRead(storedPosition));
    }
  }

  function isUnsaved(): boolean {
    const { position, unsaved } = store.getState().study;
    return position !== storedPosition || unsaved.changes.length > 0;
  }

  async function writeJournal(): Promise<void> {
    const { position, unsaved } = store.getState().study;
    const { journal, closedSessions, places } = session.value;
    const isReset = unsaved.changes.includes('reset');
    // The clock keeps serial numbers rising even where the stored ones could not be read.
    const serial = Math.max(
      Date.now(),
      progress.value.through + 1,
      ...journal.slice(-1).map((entry) => entry.serial + 1),
    );
    const batch = { serial, changes: unsaved.changes.length, closedSessions: unsaved.closedSessions.length };
    // A write that is refused cannot have landed, and its serial number may belong to an entry not yet read.
    if (session.isWritable) unconfirmed = batch;
    await session.write({
      journal: unsaved.changes.length > 0 ? [...journal, { serial, changes: unsaved.changes }] : journal,
      session: position.session,
      places: isReset ? position.places : { ...places, ...position.places },
      closedSessions: isReset ? [] : [...closedSessions, ...unsaved.closedSessions],
    });
    storedPosition = position;
    store.dispatch(saved(batch));
    unconfirmed = undefined;
  }

  async function foldJournal(): Promise<void> {
    const { journal, closedSessions } = session.value;
    const changes = journal.flatMap((entry) => entry.changes);
    const isReset = changes.includes('reset');
    const isDue =
      isReset ||
      closedSessions.length > 0 ||
      changes.length >= LONGEST_JOURNAL ||
      progress.trouble === 'damaged';
    if (!isDue) return;
    await progress.read();
    if (progress.isWritable) {
      const { base, recent } = storedProgress();
      const through = Math.max(progress.value.through, journal[journal.length - 1]?.serial ?? 0);
      await progress.write({ through, words: { ...base, ...recent } });
    }
    await log.read();
    if (log.isWritable) await log.write(appendToLog(isReset ? [] : log.value, closedSessions));
    await session.write({
      ...session.value,
      journal: progress.isWritable ? [] : journal,
      closedSessions: [],
    });
  }

  return {
    pull,
    isUnsaved,
    async push() {
      if (isUnsaved() || session.trouble === 'damaged') await writeJournal();
      await foldJournal();
    },
  };
}
