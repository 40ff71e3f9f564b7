import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { sessionSlice } from './session';

export const listeners = createListenerMiddleware();

export const store = configureStore({
  reducer: combineSlices(api, sessionSlice),
  middleware: (defaults) => defaults().prepend(listeners.middleware).concat(api.middleware),
});
