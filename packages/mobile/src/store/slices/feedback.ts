// The persisted draft of a problem report or an idea.

import type { FeedbackKind } from '@quadrello/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface FeedbackDraft {
  kind: FeedbackKind;
  text: string;
  includesLog: boolean;
}

const initialState: FeedbackDraft = {
  kind: 'problem',
  text: '',
  includesLog: false,
};

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    draftChanged: (state, action: PayloadAction<Partial<FeedbackDraft>>) => ({
      ...state,
      ...action.payload,
    }),
    feedbackSent: () => initialState,
  },
});

export const { draftChanged, feedbackSent } = feedbackSlice.actions;
