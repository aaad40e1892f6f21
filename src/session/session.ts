import * as v from 'valibot';

export const MODES = [
  'basic',
  'dictation',
  'composition',
  'flashcard',
  'choice',
  'handwriting',
  'speaking',
  'grammar',
] as const;
export type Mode = (typeof MODES)[number];

export const MODE_NAMES: Record<Mode, string> = {
  basic: 'Basic Practice',
  dictation: 'Dictation',
  composition: 'Composition',
  flashcard: 'Flashcards',
  choice: 'Multiple Choice',
  handwriting: 'Handwriting',
  speaking: 'Speaking',
  grammar: 'Grammar',
};

export const FEWEST_ITEMS = 5;
export const MOST_ITEMS = 100;

export const wholeNumber = v.pipe(v.number(), v.integer(), v.minValue(0));

export const setupSchema = v.object({
  mode: v.picklist(MODES),
  source: v.string(),
  count: wholeNumber,
  filter: v.picklist(['all', 'notYet', 'checked']),
  random: v.boolean(),
  showPinyin: v.boolean(),
  showTranslation: v.boolean(),
  /** Composition's two tasks, and Speaking's. */
  task: v.optional(v.picklist(['write', 'listen', 'words', 'texts'])),
});
export type Setup = v.InferOutput<typeof setupSchema>;

const answerSchema = v.object({
  itemId: v.string(),
  input: v.string(),
  outcome: v.picklist(['correct', 'wrong', 'skipped']),
  at: wholeNumber,
  /** How long the learner took. */
  ms: wholeNumber,
  /** The words that it counted as wrong, and whether each was checked before. */
  missed: v.array(v.object({ wordId: v.string(), wasChecked: v.boolean() })),
  /** The learner said "mine is right too". */
  overruled: v.optional(v.boolean()),
});
export type Answer = v.InferOutput<typeof answerSchema>;

export const sessionSchema = v.pipe(
  v.object({
    id: v.string(),
    setup: setupSchema,
    /** Whose words, script and readings its sentences use. */
    list: v.picklist(['HSK', 'TOCFL', 'EVERYDAY']),
    /** Words, sentences or grammar questions, by the mode. */
    itemIds: v.array(v.string()),
    index: wholeNumber,
    /** answers[n] is the first try at itemIds[n]. */
    answers: v.array(answerSchema),
    startedAt: wholeNumber,
    status: v.picklist(['active', 'finished', 'abandoned']),
    /** A second go at missed items, which leaves the learner's place in the list alone. */
    isReview: v.boolean(),
  }),
  v.check(({ index, itemIds, answers }) => index < itemIds.length && [0, 1].includes(answers.length - index)),
);
export type Session = v.InferOutput<typeof sessionSchema>;

export type ItemKind = 'word' | 'sentence' | 'grammar';

export function itemKindOf({ mode, task }: Setup): ItemKind {
  if (mode === 'grammar') return 'grammar';
  return mode === 'composition' || task === 'texts' ? 'sentence' : 'word';
}

/** Names the list in which a session moves the learner's place. The word modes of a source share one. */
export function placeKeyOf(setup: Setup): string {
  const kind = itemKindOf(setup);
  if (kind === 'grammar') return kind;
  return kind === 'word' ? setup.source : `${setup.source}/${setup.task}`;
}
