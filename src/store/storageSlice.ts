import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Trouble = 'damaged' | 'unreadable' | 'newer';

interface StorageState {
  /** What the learner has yet to be told about the stored data. */
  trouble: Trouble | null;
}

const initialState: StorageState = { trouble: null };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    troubleFound(state, { payload }: PayloadAction<Trouble>) {
      state.trouble = payload;
    },
    troubleDismissed(state) {
      state.trouble = null;
    },
  },
});

export const { troubleFound, troubleDismissed } = storageSlice.actions;
