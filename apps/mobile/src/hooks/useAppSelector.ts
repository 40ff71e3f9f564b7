import { useSelector, type UseSelector } from 'react-redux';
import type { AppState } from '../redux/store';

export const useAppSelector: UseSelector<AppState> = useSelector.withTypes<AppState>();
