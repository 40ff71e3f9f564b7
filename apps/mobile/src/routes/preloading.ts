import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, type ReactNode } from 'react';

/** Long enough for a screen to slide in and fill its list. */
const pauseMs = 400;

/** Loads the other tabs one at a time while the user reads this one, so that they are ready when tapped. */
export function usePreloadedTabs(navigation: BottomTabBarProps['navigation']): void {
  useFocusEffect(
    useCallback(() => {
      const {
        routes,
        index: shown,
        preloadedRouteKeys,
      } = navigation.getState() as BottomTabBarProps['state'];
      const timers = routes
        .filter(({ key }, index) => index !== shown && !preloadedRouteKeys.includes(key))
        .map(({ name }, turn) => setTimeout(() => navigation.preload(name), (turn + 1) * pauseMs));
      return () => timers.forEach(clearTimeout);
    }, [navigation]),
  );
}

/** Draws a preloaded tab in the background, where a tap or a scroll goes first. */
export function Unhurried({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const drawn = useDeferredValue(true, focused);
  return (focused || drawn) && children;
}
