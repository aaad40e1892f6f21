import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import {
  applyChanges,
  countedCorrect,
  countedWrong,
  progressIn,
  type Change,
  type LayeredProgress,
  type WordChange,
} from '../session/progress';
import { placeKeyOf, type Answer, type Session } from '../session/session';

/** The open or last session, and for each list the last item seen. */
export interface Position {
  session: Session | null;
  places: Record<string, string>;
}

export interface StudyState {
  progress: LayeredProgress;
  position: Position;
  /** What storage has not yet taken, oldest first. `progress` already includes the changes. */
  unsaved: { changes: Change[]; closedSessions: Session[] };
}

export interface AnswerGiven extends Pick<Answer, 'input' | 'outcome' | 'at' | 'ms'> {
  /** The item answered. A second answer to it is ignored. */
  index: number;
  /** The words that the outcome counts for. */
  wordIds: readonly string[];
  /** Flashcards set the words' state, and count nothing. */
  state?: WordChange['state'];
}

const initialState: StudyState = {
  progress: { base: {}, recent: {} },
  position: { session: null, places: {} },
  unsaved: { changes: [], closedSessions: [] },
};

/** Frozen objects are not walked by Immer, which matters with thousands of words. */
function sealed(progress: LayeredProgress): LayeredProgress {
  return Object.freeze(progress);
}

function progressBefore(state: Draft<StudyState>): LayeredProgress {
  return original(state)!.progress;
}

function change(state: Draft<StudyState>, changes: readonly Change[]): void {
  state.progress = sealed(applyChanges(progressBefore(state), changes));
  state.unsaved.changes.push(...changes);
}

function close(state: Draft<StudyState>, status: 'finished' | 'abandoned'): void {
  const { session } = state.position;
  if (session?.status !== 'active') return;
  session.status = status;
  state.unsaved.closedSessions.push(session);
}

function sessionAt(state: Draft<StudyState>, index: number): Draft<Session> | undefined {
  const { session } = state.position;
  return session?.status === 'active' && session.index === index ? session : undefined;
}

function changesFor({ outcome, wordIds, at, state }: AnswerGiven): WordChange[] {
  if (outcome === 'skipped') return [];
  if (state) return wordIds.map((wordId) => ({ wordId, state, lastSeen: at }));
  return wordIds.map((wordId) => (outcome === 'correct' ? countedCorrect : countedWrong)(wordId, at));
}

export const studySlice = createSlice({
  name: 'study',
  initialState,
  reducers: {
    sessionStarted(state, { payload }: PayloadAction<Session>) {
      close(state, 'abandoned');
      state.position.session = payload;
    },
    answered(state, { payload }: PayloadAction<AnswerGiven>) {
      const { index, input, outcome, at, ms, wordIds } = payload;
      const session = sessionAt(state, index);
      const itemId = session?.itemIds[index];
      if (!session || !itemId || session.answers[index]) return;
      const missed = (outcome === 'wrong' ? wordIds : []).map((wordId) => ({
        wordId,
        wasChecked: progressIn(progressBefore(state), wordId).checked,
      }));
      session.answers.push({ itemId, input, outcome, at, ms, missed });
      if (!session.isReview) state.position.places[placeKeyOf(session.setup)] = itemId;
      change(state, changesFor(payload));
    },
    /** Undoes a wrong answer's effects, and counts it as right for `wordIds`. */
    overruled(state, { payload }: PayloadAction<{ index: number; wordIds: readonly string[] }>) {
      const answer = sessionAt(state, payload.index)?.answers[payload.index];
      if (answer?.outcome !== 'wrong') return;
      change(state, [
        ...answer.missed.map(({ wordId, wasChecked }) => ({ wordId, addWrong: -1, checked: wasChecked })),
        ...payload.wordIds.map((wordId) => countedCorrect(wordId, answer.at)),
      ]);
      Object.assign(answer, { outcome: 'correct', overruled: true, missed: [] });
    },
    advanced(state, { payload: index }: PayloadAction<number>) {
      const session = sessionAt(state, index);
      if (!session?.answers[index]) return;
      if (index + 1 < session.itemIds.length) session.index++;
      else close(state, 'finished');
    },
    wordsChanged(state, { payload }: PayloadAction<WordChange[]>) {
      change(state, payload);
    },
    progressReset(state) {
      change(state, ['reset']);
      state.position = initialState.position;
    },
    /** Storage's progress, under whatever is still unsaved. */
    progressRead(state, { payload }: PayloadAction<LayeredProgress>) {
      state.progress = sealed(applyChanges(payload, original(state)!.unsaved.changes));
    },
    positionRead(state, { payload }: PayloadAction<Position>) {
      state.position = payload;
    },
    saved(state, { payload }: PayloadAction<{ changes: number; closedSessions: number }>) {
      state.unsaved.changes.splice(0, payload.changes);
      state.unsaved.closedSessions.splice(0, payload.closedSessions);
    },
  },
});

export const {
  sessionStarted,
  answered,
  overruled,
  advanced,
  wordsChanged,
  progressReset,
  progressRead,
  positionRead,
  saved,
} = studySlice.actions;
