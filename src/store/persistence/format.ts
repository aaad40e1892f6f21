import * as v from 'valibot';
import {
  changeSchema,
  WORD_STATES,
  type Change,
  type ProgressById,
  type WordProgress,
} from '../../session/progress';
import { sessionSchema, wholeNumber, type Session } from '../../session/session';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../session/settings';
import type { Position } from '../studySlice';

export const FORMAT_VERSION = 1;

/** Calls `onDamage` for each part that it has to leave out. */
export type Decode<Value> = (json: Record<string, unknown>, onDamage: () => void) => Value;

export interface RecordFormat<Value> {
  key: string;
  empty: Value;
  encode(value: Value): object;
  decode: Decode<Value>;
  /** What can be had from text that is no longer JSON. */
  salvage?(text: string): Record<string, unknown>;
}

export function textOfRecord<Value>(format: RecordFormat<Value>, value: Value): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...format.encode(value) });
}

function soundValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  stored: unknown,
  fallback: Value,
  onDamage: () => void,
): Value {
  const result = v.safeParse(schema, stored);
  if (!result.success) onDamage();
  return result.success ? result.output : fallback;
}

function soundItems<Item>(
  schema: v.GenericSchema<unknown, Item>,
  stored: unknown,
  onDamage: () => void,
): Item[] {
  if (!Array.isArray(stored)) onDamage();
  const items: unknown[] = Array.isArray(stored) ? stored : [];
  const sound = items.filter((item): item is Item => v.is(schema, item));
  if (sound.length < items.length) onDamage();
  return sound;
}

/** Every whole match of the pattern that is JSON. */
function fragments(text: string, pattern: RegExp): unknown[] {
  return (text.match(pattern) ?? []).flatMap((fragment) => {
    try {
      return [JSON.parse(fragment) as unknown];
    } catch {
      return [];
    }
  });
}

export const settingsFormat: RecordFormat<Settings> = {
  key: 'ctp/settings',
  empty: DEFAULT_SETTINGS,
  encode: (settings) => settings,
  decode: (json, onDamage) =>
    Object.fromEntries(
      Object.entries(settingsSchema.entries).map(([name, schema]) => [
        name,
        soundValue<unknown>(schema, json[name], DEFAULT_SETTINGS[name as keyof Settings], onDamage),
      ]),
    ) as Settings,
};

/** The changes of one write. Serial numbers only ever rise. */
export interface JournalEntry {
  serial: number;
  changes: Change[];
}

export interface SessionRecord extends Position {
  /** Changes that the progress record may not hold yet. */
  journal: JournalEntry[];
  /** Sessions that the answer log may not hold yet. */
  closedSessions: Session[];
}

const journalEntrySchema = v.object({ serial: wholeNumber, changes: v.array(changeSchema) });

export const sessionFormat: RecordFormat<SessionRecord> = {
  key: 'ctp/session',
  empty: { journal: [], session: null, places: {}, closedSessions: [] },
  encode: (record) => record,
  decode: (json, onDamage) => ({
    journal: soundItems(journalEntrySchema, json.journal, onDamage),
    session: soundValue(v.nullable(sessionSchema), json.session, null, onDamage),
    places: soundValue(v.record(v.string(), v.string()), json.places, {}, onDamage),
    closedSessions: soundItems(sessionSchema, json.closedSessions, onDamage),
  }),
  salvage: (text) => ({ journal: fragments(text, /\{"serial":\d+,"changes":\[[^\]]*\]\}/g) }),
};

export interface ProgressRecord {
  /** The serial number of the last journal entry that it includes. */
  through: number;
  words: ProgressById;
}

/** Rows are a third of the size of objects, which keeps the record far below Android's limit for one value. */
type ProgressRow = [
  wordId: string,
  state: number,
  favourite: number,
  checked: number,
  correct: number,
  wrong: number,
  lastSeen: number,
];

// A schema takes several times as long over thousands of rows, and this runs at start-up.
function isProgressRow(row: unknown): row is ProgressRow {
  return (
    Array.isArray(row) &&
    row.length === 7 &&
    row.every((field, at) =>
      at === 0 ? typeof field === 'string' : Number.isInteger(field) && field >= 0,
    ) &&
    row[1] < WORD_STATES.length
  );
}

export const progressFormat: RecordFormat<ProgressRecord> = {
  key: 'ctp/progress',
  empty: { through: 0, words: {} },
  encode: ({ through, words }) => ({
    through,
    words: Object.entries(words).map(([wordId, word]): ProgressRow => [
      wordId,
      WORD_STATES.indexOf(word.state),
      Number(word.favourite),
      Number(word.checked),
      word.correctCount,
      word.wrongCount,
      word.lastSeen ?? 0,
    ]),
  }),
  decode: (json, onDamage) => {
    const words: Record<string, WordProgress> = {};
    for (const row of Array.isArray(json.words) ? (json.words as unknown[]) : [undefined]) {
      if (!isProgressRow(row)) onDamage();
      else {
        const [state, lastSeen] = [WORD_STATES[row[1]]!, row[6] || undefined];
        words[row[0]] = {
          state,
          favourite: row[2] > 0,
          checked: row[3] > 0,
          correctCount: row[4],
          wrongCount: row[5],
          lastSeen,
        };
      }
    }
    return { through: soundValue(wholeNumber, json.through, 0, onDamage), words };
  },
  salvage: (text) => ({
    through: Number(/"through":(\d+),/.exec(text)?.[1] ?? 0),
    words: fragments(text, /\["[^"]+"(?:,\d+){6}\]/g),
  }),
};

const loggedSessionSchema = v.object({
  id: v.string(),
  mode: v.string(),
  source: v.string(),
  startedAt: wholeNumber,
  status: v.string(),
  answers: v.array(
    v.object({ itemId: v.string(), input: v.string(), correct: v.boolean(), at: wholeNumber }),
  ),
});
export type LoggedSession = v.InferOutput<typeof loggedSessionSchema>;

export const answerLogFormat: RecordFormat<LoggedSession[]> = {
  key: 'ctp/answers',
  empty: [],
  encode: (sessions) => ({ sessions }),
  decode: (json, onDamage) => soundItems(loggedSessionSchema, json.sessions, onDamage),
};
