import { photoFileName, type Downloads } from '../infrastructure/device';
import { photosShownIn } from '../pages/activity/photos/photoCopies';
import { selectActivityViews, selectBooklets } from '../redux/booklets';
import type { AppState, AppStore } from '../redux/store';

function readableIds(state: AppState): string[] {
  return selectBooklets(state).flatMap(({ enrollment, apprentice }) =>
    apprentice.deleted ? [] : enrollment.id,
  );
}

function mayHaveLostBooklets(previous: AppState, state: AppState): boolean {
  if (previous.session.status !== 'signedIn') return false;
  if (state.session.status !== 'signedIn') return true;
  if (state.cache === previous.cache) return false;
  // A phone that started without its copy cannot tell which booklets it had.
  if (!previous.cache.complete) return state.cache.complete;
  const kept = new Set(readableIds(state));
  return readableIds(previous).some((id) => !kept.has(id));
}

/** When a booklet leaves the phone, as all do at sign-out, its photos and record go with it. */
export function forgetDownloadsOfLostBooklets(store: AppStore, downloads: Downloads): void {
  let previous = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    if (mayHaveLostBooklets(previous, state)) {
      const views = readableIds(state).flatMap((id) => selectActivityViews(state, id));
      void downloads.keepOnly(new Set(views.flatMap(photosShownIn).map(photoFileName)));
    }
    previous = state;
  });
}
