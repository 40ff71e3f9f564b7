import { createAction, createReducer } from '@reduxjs/toolkit';
import type { Notes } from '../sync/notes';
import { accountOpened } from './session';

const blankNotes: Notes = {
  conflicts: {},
  serverRestored: false,
  lastSyncAt: null,
  lastCursor: '',
  chosenEnrollmentId: null,
  awaitedPhoto: null,
  unsentLanguage: null,
  messageDrafts: {},
  commentDrafts: {},
  messagesReadUpTo: {},
};

export const notesChanged = createAction<Partial<Notes>>('notes/changed');

export const notesReducer = createReducer(blankNotes, (builder) =>
  builder
    .addCase(notesChanged, (notes, { payload }) => void Object.assign(notes, payload))
    .addCase(accountOpened, (_, { payload }) => ({ ...blankNotes, ...payload.notes })),
);
