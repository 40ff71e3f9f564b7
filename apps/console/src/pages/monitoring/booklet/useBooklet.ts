import type { BookletReport } from '@tenon/domain';
import { useOutletContext } from 'react-router';

/** The booklet that the page has loaded for its tabs. */
export function useBooklet(): BookletReport {
  return useOutletContext();
}
