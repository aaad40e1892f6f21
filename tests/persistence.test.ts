import type { UnknownAction } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../src/device/storage';
import { countedCorrect, progressIn, UNTOUCHED, type WordProgress } from '../src/session/progress';
import type { Answer, Session } from '../src/session/session';
import { ANSWER_LOG_CAP } from '../src/store/persistence/answerLog';
import type { LoggedSession } from '../src/store/persistence/format';
import { persist } from '../src/store/persistence/persistence';
import { settingsChanged } from '../src/store/settingsSlice';
import { createAppStore } from '../src/store/store';
import {
  advanced,
  answered,
  overruled,
  progressReset,
  sessionStarted,
  wordsChanged,
} from '../src/store/studySlice';
import sampleV1 from './fixtures/storage-v1.json';
import { sampleSession } from './sampleSession';

type Contents = Record<string, string>;
const [SESSION, PROGRESS, LOG, SETTINGS] = [
  'ctp/session',
  'ctp/progress',
  'ctp/answers',
  'ctp/settings',
] as const;
const WORDS = ['好', '茶', '水'];

class MemoryStorage implements KeyValueStorage {
  contents: Contents;
  failingWrites = 0;
  doFailingWritesLand = false;
  unreadableKey: string | undefined;
  writeAttempts = 0;
  afterWrite: (() => void) | undefined;

  constructor(contents: Contents = {}) {
    this.contents = { ...contents };
  }

  async getItem(key: string): Promise<string | null> {
    if (key === this.unreadableKey) throw new Error('Cannot read');
    return this.contents[key] ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.writeAttempts++;
    const fails = this.failingWrites-- > 0;
    if (!fails || this.doFailingWritesLand) this.contents[key] = value;
    if (fails) throw new Error('Disk full');
    this.afterWrite?.();
  }

  get log(): LoggedSession[] {
    return (JSON.parse(this.contents[LOG] ?? '{"sessions":[]}') as { sessions: LoggedSession[] }).sessions;
  }
}

function sessionOf(id: string, itemIds = WORDS): Session {
  return { ...sampleSession('basic', itemIds), id };
}

function createApp(storage: MemoryStorage) {
  const store = createAppStore();
  const onSaveFailed = jest.fn();
  const { sync } = persist(store, storage, onSaveFailed);
  const session = (): Session | null => store.getState().study.position.session;
  const word = (id: string): WordProgress => progressIn(store.getState().study.progress, id);
  const act = (action: UnknownAction): Promise<void> => {
    store.dispatch(action);
    return sync();
  };
  const answer = (outcome: Answer['outcome'] = 'correct'): Promise<void> => {
    const { index, itemIds } = session()!;
    return act(answered({ index, input: 'hao3', outcome, at: 5, ms: 1, wordIds: [itemIds[index]!] }));
  };
  const play = async (id: string, answers = WORDS.length): Promise<void> => {
    await act(sessionStarted(sessionOf(id)));
    for (let index = 0; index < answers; index++) {
      await answer();
      await act(advanced(index));
    }
  };
  const counts = (): number[] => WORDS.map((id) => word(id).correctCount);
  const trouble = (): string | null => store.getState().storage.trouble;
  return { store, onSaveFailed, sync, session, word, act, answer, play, counts, trouble };
}

async function launch(storage: MemoryStorage): Promise<ReturnType<typeof createApp>> {
  const app = createApp(storage);
  await app.sync();
  return app;
}

/** One finished session, and an open one with one answer. */
async function usedStorage(): Promise<MemoryStorage> {
  const storage = new MemoryStorage();
  const app = await launch(storage);
  await app.play('first');
  await app.play('second', 1);
  return storage;
}

afterEach(() => jest.restoreAllMocks());

describe('restarting', () => {
  it('keeps progress, the open session and the place in the list', async () => {
    const app = await launch(await usedStorage());
    expect(app.counts()).toEqual([2, 1, 1]);
    expect(app.session()).toMatchObject({ id: 'second', index: 1, status: 'active' });
    expect(app.store.getState().study.position.places).toEqual({ hsk1: '好' });
    expect(app.trouble()).toBeNull();
  });

  it('saves an answer without being asked to', async () => {
    const storage = await usedStorage();
    const { store } = await launch(storage);
    store.dispatch(answered({ index: 1, input: 'cha2', outcome: 'correct', at: 5, ms: 1, wordIds: ['茶'] }));
    await new Promise((resolve) => setImmediate(resolve));
    expect((await launch(storage)).counts()).toEqual([2, 2, 1]);
  });

  it('loses and doubles nothing when killed after any write', async () => {
    const storage = new MemoryStorage();
    const app = await launch(storage);
    const moments: { contents: Contents; counts: number[] }[] = [];
    storage.afterWrite = () => moments.push({ contents: { ...storage.contents }, counts: app.counts() });
    await app.play('first');
    await app.play('second');
    expect(moments.length).toBeGreaterThan(14);
    for (const { contents, counts } of moments) {
      const left = new MemoryStorage(contents);
      const restarted = await launch(left);
      expect(restarted.counts()).toEqual(counts);
      await restarted.play('third');
      expect((await launch(left)).counts()).toEqual(counts.map((count) => count + 1));
      expect(new Set(left.log.map(({ id }) => id)).size).toBe(left.log.length);
    }
  });

  it('writes nothing before it has read', async () => {
    const storage = await usedStorage();
    await createApp(storage).act(wordsChanged([countedCorrect('水', 9)]));
    const app = await launch(storage);
    expect(app.counts()).toEqual([2, 1, 2]);
    expect(app.session()?.id).toBe('second');
  });

  it('opens data stored in format version 1', async () => {
    const entries = Object.entries(sampleV1).map(([key, json]) => [key, JSON.stringify(json)] as const);
    const storage = new MemoryStorage(Object.fromEntries(entries));
    const app = await launch(storage);
    expect(app.word('好')).toEqual({
      state: 'learned',
      favourite: true,
      checked: false,
      correctCount: 3,
      wrongCount: 1,
      lastSeen: 900,
    });
    expect(app.word('茶')).toMatchObject({ state: 'notYet', checked: true, wrongCount: 1 });
    expect(app.session()).toMatchObject({ id: 'open', index: 1 });
    expect(app.store.getState().settings).toMatchObject({ wordCount: 30, script: 'traditional' });
    await app.play('new');
    expect(storage.log.map(({ id }) => id)).toEqual(['earlier', 'open', 'new']);
    expect(app.trouble()).toBeNull();
  });
});

describe('a failed write', () => {
  it('is retried once without telling the learner', async () => {
    const storage = await usedStorage();
    const app = await launch(storage);
    storage.failingWrites = 1;
    await app.answer();
    expect(app.onSaveFailed).not.toHaveBeenCalled();
    expect((await launch(storage)).counts()).toEqual([2, 2, 1]);
  });

  it.each([false, true])(
    'is then reported, and the next write saves everything once (landed: %s)',
    async (lands) => {
      const storage = await usedStorage();
      const app = await launch(storage);
      Object.assign(storage, { failingWrites: 2, writeAttempts: 0, doFailingWritesLand: lands });
      await app.answer();
      expect(storage.writeAttempts).toBe(2);
      expect(app.onSaveFailed).toHaveBeenCalledTimes(1);
      await app.act(advanced(1));
      await app.answer();
      expect(app.counts()).toEqual([2, 2, 2]);
      expect((await launch(storage)).counts()).toEqual([2, 2, 2]);
    },
  );
});

describe('stored data in trouble', () => {
  it.each([
    [PROGRESS, '["水"', [2, 1, 0]],
    [SESSION, '"setup"', [2, 1, 1]],
    [SETTINGS, '"random"', [2, 1, 1]],
  ])('keeps a copy of a truncated %s and recovers what is sound', async (key, cutAt, counts) => {
    const storage = await usedStorage();
    const whole = storage.contents[key]!;
    const truncated = (storage.contents[key] = whole.slice(0, whole.indexOf(cutAt) + 3));
    const app = await launch(storage);
    expect(app.trouble()).toBe('damaged');
    expect(app.counts()).toEqual(counts);
    const copies = Object.entries(storage.contents).filter(([name]) => name.startsWith(`${key}.damaged`));
    expect(copies.map(([, text]) => text)).toEqual([truncated]);
    const restarted = await launch(storage);
    expect(restarted.trouble()).toBeNull();
    expect(restarted.counts()).toEqual(counts);
  });

  it.each([SESSION, PROGRESS])(
    'leaves an unreadable %s alone, and merges once it can be read',
    async (key) => {
      // With the clock still, the serial number of a refused write is one that the record already holds.
      jest.spyOn(Date, 'now').mockReturnValue(1);
      const storage = await usedStorage();
      const before = storage.contents[key];
      storage.unreadableKey = key;
      const app = await launch(storage);
      await app.play('third');
      expect(app.trouble()).toBe('unreadable');
      expect(storage.contents[key]).toBe(before);
      storage.unreadableKey = undefined;
      await app.sync();
      expect(app.counts()).toEqual([3, 2, 2]);
      expect((await launch(storage)).counts()).toEqual([3, 2, 2]);
    },
  );

  it.each([SESSION, PROGRESS, LOG, SETTINGS])('never overwrites a %s from a newer version', async (key) => {
    const storage = await usedStorage();
    const newer = (storage.contents[key] = storage.contents[key]!.replace('"version":1', '"version":2'));
    const app = await launch(storage);
    await app.play('third');
    expect(app.trouble()).toBe('newer');
    expect(app.counts()).toEqual([3, 2, 2]);
    expect(storage.contents[key]).toBe(newer);
  });
});

describe('two stores on one storage', () => {
  it("keep each other's progress and settings when used in turn", async () => {
    const storage = new MemoryStorage();
    const [one, other] = [await launch(storage), await launch(storage)];
    await one.play('first');
    await other.play('second', 2);
    await one.play('third', 1);
    await one.act(settingsChanged({ wordCount: 50 }));
    await other.act(settingsChanged({ autoplay: false }));
    const restarted = await launch(storage);
    for (const app of [one, other, restarted]) expect(app.counts()).toEqual([3, 2, 1]);
    expect(restarted.store.getState().settings).toMatchObject({ wordCount: 50, autoplay: false });
  });
});

describe('what the learner does', () => {
  it('reset clears progress, the session and the log, and keeps settings', async () => {
    const storage = await usedStorage();
    const app = await launch(storage);
    await app.act(settingsChanged({ wordCount: 50 }));
    await app.act(progressReset());
    const restarted = await launch(storage);
    expect(WORDS.map(restarted.word)).toEqual(WORDS.map(() => UNTOUCHED));
    expect(restarted.store.getState().study.position).toEqual({ session: null, places: {} });
    expect(restarted.store.getState().settings.wordCount).toBe(50);
    expect(storage.log).toEqual([]);
  });

  it('overruling undoes a wrong answer once, also after a restart', async () => {
    const storage = await usedStorage();
    await (await launch(storage)).answer('wrong');
    const app = await launch(storage);
    expect(app.word('茶')).toMatchObject({ correctCount: 1, wrongCount: 1, checked: true });
    await app.act(overruled({ index: 1, wordIds: ['茶'] }));
    await app.act(overruled({ index: 1, wordIds: ['茶'] }));
    expect((await launch(storage)).word('茶')).toMatchObject({
      correctCount: 2,
      wrongCount: 0,
      checked: false,
    });
  });

  it('starting a session abandons the open one and keeps its answers', async () => {
    const storage = await usedStorage();
    await (await launch(storage)).play('third', 0);
    expect(storage.log.map(({ status, answers }) => [status, answers.length])).toEqual([
      ['finished', 3],
      ['abandoned', 1],
    ]);
    expect((await launch(storage)).counts()).toEqual([2, 1, 1]);
  });
});

it('keeps each record under 2 MB and caps the log after 100,000 answers', async () => {
  const storage = new MemoryStorage();
  const at = 1_800_000_000_000;
  const wordIds = Array.from({ length: 10_000 }, (_, index) => `词语${index}`);
  // Sessions arrive already answered, 20 to a launch: one action for each answer would take minutes.
  for (let first = 0; first < 1000; first += 20) {
    const app = await launch(storage);
    for (let number = first; number < first + 20; number++) {
      const start = (number * 100) % wordIds.length;
      const itemIds = wordIds.slice(start, start + 100);
      const answers = itemIds.map((itemId): Answer => ({
        itemId,
        input: 'ci2yu3',
        outcome: 'correct',
        at,
        ms: 900,
        missed: [],
      }));
      app.store.dispatch(sessionStarted({ ...sessionOf(`s${number}`, itemIds), index: 99, answers }));
      app.store.dispatch(wordsChanged(itemIds.map((id) => countedCorrect(id, at))));
      app.store.dispatch(advanced(99));
    }
    await app.sync();
  }
  const app = await launch(storage);
  expect(wordIds.reduce((sum, id) => sum + app.word(id).correctCount, 0)).toBe(100_000);
  for (const text of Object.values(storage.contents)) expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
  expect(storage.log.flatMap(({ answers }) => answers)).toHaveLength(ANSWER_LOG_CAP);
  expect(storage.log.at(-1)?.id).toBe('s999');
}, 60_000);
