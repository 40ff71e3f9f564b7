import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFirstRun } from '../../shell/firstRun';
import { Tutorial } from './Tutorial';

export const useIsFirstRun = (): boolean => useFirstRun().isFirstRun;

/** Once it ends, its route goes away and Home takes its place. */
export function FirstRunScreen(): ReactNode {
  const { setFirstRun } = useFirstRun();
  return <Tutorial onEnd={() => setFirstRun(false)} />;
}

/** The same cards, opened again from Help. */
export function TutorialScreen(): ReactNode {
  const navigation = useNavigation();
  return <Tutorial onEnd={() => navigation.goBack()} />;
}
