import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAccount } from '../../hooks/useServices';
import { Tutorial } from './Tutorial';

export const useIsFirstRun = (): boolean => useAppSelector(({ notes }) => !notes.tutorialSeen);

/** Once it is marked as seen, its route goes away and Home takes its place. */
export function FirstRunScreen(): ReactNode {
  const { notes } = useAccount();
  // If that cannot be stored, the tutorial merely shows once more.
  return <Tutorial onEnd={() => void notes.set('tutorialSeen', true).catch(() => undefined)} />;
}

/** The same cards, opened again from Help. */
export function TutorialScreen(): ReactNode {
  const navigation = useNavigation();
  return <Tutorial onEnd={() => navigation.goBack()} />;
}
