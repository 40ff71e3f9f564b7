import { Image } from 'expo-image';
import { selectBooklets } from '../redux/booklets';
import type { AppState, AppStore } from '../redux/store';

function readableIds(state: AppState): string[] {
  return selectBooklets(state).flatMap(({ enrollment, apprentice }) =>
    apprentice.deleted ? [] : enrollment.id,
  );
}

/** Photos that were viewed stay in the image cache. It is emptied whenever a booklet leaves the phone. */
export function forgetPhotosOfLostBooklets(store: AppStore): void {
  let previous = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    if (state.cache === previous.cache) return;
    const kept = new Set(readableIds(state));
    if (readableIds(previous).some((id) => !kept.has(id))) void Image.clearDiskCache();
    previous = state;
  });
}
