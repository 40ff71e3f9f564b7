import { photoFileName, type Downloads } from '../infrastructure/device';
import { photoIdsIn } from '../pages/activity/photos/photoCopies';
import { selectActivityViews, selectBooklets } from '../redux/booklets';
import type { AppState, AppStore } from '../redux/store';

function readableIds(state: AppState): string[] {
  return selectBooklets(state).flatMap(({ enrollment, apprentice }) =>
    apprentice.deleted ? [] : enrollment.id,
  );
}

/** When a booklet leaves the phone, as all do at sign-out, its photos and record go with it. */
export function forgetDownloadsOfLostBooklets(store: AppStore, downloads: Downloads): void {
  let previous = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    if (state.cache === previous.cache) return;
    const kept = new Set(readableIds(state));
    if (readableIds(previous).some((id) => !kept.has(id))) {
      const photoIds = [...kept].flatMap((id) => selectActivityViews(state, id)).flatMap(photoIdsIn);
      void downloads.keepOnly(new Set(photoIds.map(photoFileName)));
    }
    previous = state;
  });
}
