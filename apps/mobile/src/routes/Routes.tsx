import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { AfterOpening } from '../components/AfterOpening';
import { useAppSelector } from '../hooks/useAppSelector';
import { ActivityScreen } from '../pages/activity/ActivityScreen';
import { ApprenticesScreen } from '../pages/apprentices/ApprenticesScreen';
import { SignInScreen } from '../pages/auth/SignInScreen';
import { DeletionScreen } from '../pages/deletion/DeletionScreen';
import { WeekScreen } from '../pages/calendar/week/WeekScreen';
import { MessagesScreen } from '../pages/messages/MessagesScreen';
import { ProfileScreen } from '../pages/profile/ProfileScreen';
import { RecordScreen } from '../pages/record/RecordScreen';
import { SupportScreen } from '../pages/support/SupportScreen';
import { SecurityScreen } from '../pages/security/SecurityScreen';
import { SyncScreen } from '../pages/sync/SyncScreen';
import { FirstRunScreen, TutorialScreen, useIsFirstRun } from '../pages/tutorial/TutorialScreen';
import { selectMe } from '../redux/lookups';
import { navigationTheme } from '../theme/themes';
import { homeTabs } from './homeTabs';
import { withBooklet } from './withBooklet';

const useIsSignedIn = (): boolean => useAppSelector(({ session }) => session.status === 'signedIn');
const useIsSignedOut = (): boolean => !useIsSignedIn();
const useFollowsApprentices = (): boolean =>
  useAppSelector((state) => selectMe(state)?.role !== 'apprentice');

const acrossBooklets = ({ children }: { children: ReactNode }): ReactElement => (
  <AfterOpening>{children}</AfterOpening>
);

// The app opens on the first screen whose conditions hold.
const rootStack = createNativeStackNavigator({
  // From iOS 26 a swipe anywhere goes back, which would take the calendar's and the tutorial's own swipes.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  groups: {
    signedOut: {
      if: useIsSignedOut,
      screens: {
        SignIn: SignInScreen,
      },
    },
    signedIn: {
      if: useIsSignedIn,
      screens: {
        FirstRun: { if: useIsFirstRun, screen: FirstRunScreen },
        Apprentices: { if: useFollowsApprentices, screen: ApprenticesScreen },
        Home: homeTabs,
        Activity: ActivityScreen,
        Messages: withBooklet(MessagesScreen),
        OwnProfile: ProfileScreen,
        Record: RecordScreen,
        Support: SupportScreen,
        Deletion: DeletionScreen,
        Security: SecurityScreen,
        Sync: { screen: SyncScreen, layout: acrossBooklets },
        Week: { screen: WeekScreen, layout: acrossBooklets },
        Tutorial: TutorialScreen,
      },
    },
  },
});

type Screens = StaticParamList<typeof rootStack>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- This is how React Navigation learns the routes. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends Screens {}
  }
}
/* eslint-enable */

const Navigation = createStaticNavigation(rootStack);

export function Routes(): ReactNode {
  return <Navigation theme={navigationTheme} documentTitle={{ enabled: false }} />;
}
