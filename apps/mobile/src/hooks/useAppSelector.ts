import { shallowEqual, useSelector, type UseSelector } from 'react-redux';
import type { AppState } from '../redux/store';

export const useAppSelector: UseSelector<AppState> = useSelector.withTypes<AppState>();

/** Compares lists of flat objects, for a selector that makes them anew at each change of state. */
export function sameItems<Item>(one: Item[], other: Item[]): boolean {
  return one.length === other.length && one.every((item, index) => shallowEqual(item, other[index]));
}
