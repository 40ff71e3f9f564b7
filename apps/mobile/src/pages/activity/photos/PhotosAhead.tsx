import { useEffect, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useDevice, useEngine } from '../../../hooks/useServices';
import { selectActivityViews } from '../../../redux/booklets';
import type { AppState } from '../../../redux/store';
import { locatePhoto, photosShownIn } from './photoCopies';

function selectPhotosToReview(state: AppState): string[] {
  if (state.syncStatus.lastFailure) return [];
  return selectActivityViews(state, state.notes.chosenEnrollmentId ?? '')
    .filter(({ activity }) => activity.state !== 'validated' && activity.handedIn.length > 0)
    .flatMap(photosShownIn);
}

/** While there is a signal, fetches the photos handed in for review in the booklet that was opened last. */
export function PhotosAhead(): ReactNode {
  const device = useDevice();
  const { api } = useEngine();
  const fileIds = useAppSelector(selectPhotosToReview, shallowEqual);

  useEffect(() => {
    const leaving = new AbortController();
    async function fetchInTurn(): Promise<void> {
      for (const fileId of fileIds) await locatePhoto(device, api, fileId, leaving.signal);
    }
    // Its form fetches whatever is missed here.
    fetchInTurn().catch(() => undefined);
    return () => leaving.abort();
  }, [device, api, fileIds]);

  return null;
}
