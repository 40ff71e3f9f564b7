import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { emptyCache, type Cache } from '../sync/cache/cache';
import { accountOpened } from './session';

export const cacheReplaced = createAction<Cache>('cache/replaced');

/** A plain reducer, since a slice would walk and freeze every record of every booklet. */
export function cacheReducer(cache: Cache = emptyCache, action: UnknownAction): Cache {
  if (cacheReplaced.match(action)) return action.payload;
  return accountOpened.match(action) ? action.payload.cache : cache;
}
