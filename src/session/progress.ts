import * as v from 'valibot';
import type { Setup } from './session';

export const WORD_STATES = ['new', 'notYet', 'learned'] as const;
export type WordState = (typeof WORD_STATES)[number];

export interface WordProgress {
  state: WordState;
  favourite: boolean;
  checked: boolean;
  correctCount: number;
  wrongCount: number;
  /** Milliseconds since 1970. */
  lastSeen?: number;
}

export type ProgressById = Readonly<Record<string, WordProgress>>;
export type ProgressOf = (wordId: string) => WordProgress;

export const UNTOUCHED: WordProgress = {
  state: 'new',
  favourite: false,
  checked: false,
  correctCount: 0,
  wrongCount: 0,
};

const wordChangeSchema = v.object({
  wordId: v.string(),
  state: v.optional(v.picklist(WORD_STATES)),
  favourite: v.optional(v.boolean()),
  checked: v.optional(v.boolean()),
  lastSeen: v.optional(v.number()),
  // Counts are added to, not set, so that changes from two tabs both survive.
  addCorrect: v.optional(v.pipe(v.number(), v.integer())),
  addWrong: v.optional(v.pipe(v.number(), v.integer())),
});
export type WordChange = v.InferOutput<typeof wordChangeSchema>;

export const changeSchema = v.union([v.literal('reset'), wordChangeSchema]);
export type Change = v.InferOutput<typeof changeSchema>;

/** Progress as a large part that is never copied, under the few words that have changed since. */
export interface LayeredProgress {
  base: ProgressById;
  recent: ProgressById;
}

export function progressIn({ base, recent }: LayeredProgress, wordId: string): WordProgress {
  return recent[wordId] ?? base[wordId] ?? UNTOUCHED;
}

function changed(before: WordProgress, change: WordChange): WordProgress {
  return {
    state: change.state ?? before.state,
    favourite: change.favourite ?? before.favourite,
    checked: change.checked ?? before.checked,
    correctCount: before.correctCount + (change.addCorrect ?? 0),
    wrongCount: Math.max(0, before.wrongCount + (change.addWrong ?? 0)),
    lastSeen: change.lastSeen ?? before.lastSeen,
  };
}

export function applyChanges(progress: LayeredProgress, changes: readonly Change[]): LayeredProgress {
  let next = { base: progress.base, recent: { ...progress.recent } };
  for (const change of changes) {
    if (change === 'reset') next = { base: {}, recent: {} };
    else next.recent[change.wordId] = changed(progressIn(next, change.wordId), change);
  }
  return next;
}

export function countedCorrect(wordId: string, at: number): WordChange {
  return { wordId, addCorrect: 1, lastSeen: at };
}

export function countedWrong(wordId: string, at: number): WordChange {
  return { wordId, addWrong: 1, checked: true, lastSeen: at };
}

export function passesFilter({ state, checked }: WordProgress, filter: Setup['filter']): boolean {
  if (filter === 'checked') return checked;
  return filter === 'all' || state !== 'learned';
}

export function countProgress(
  progress: LayeredProgress,
  wordIds: readonly string[],
): { learned: number; checked: number } {
  const words = wordIds.map((id) => progressIn(progress, id));
  return {
    learned: words.filter(({ state }) => state === 'learned').length,
    checked: words.filter(({ checked }) => checked).length,
  };
}
