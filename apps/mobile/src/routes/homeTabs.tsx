import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ActivitiesScreen } from '../pages/activities/ActivitiesScreen';
import { CalendarScreen } from '../pages/calendar/CalendarScreen';
import { ProfileScreen } from '../pages/profile/ProfileScreen';
import { SkillsScreen } from '../pages/skills/SkillsScreen';
import { Unhurried } from './preloading';
import { TabBar } from './TabBar';
import { withBooklet } from './withBooklet';

export const homeTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <Unhurried>{children}</Unhurried>,
  screens: {
    Activities: ActivitiesScreen,
    Skills: withBooklet(SkillsScreen),
    Calendar: withBooklet(CalendarScreen),
    Profile: ProfileScreen,
  },
});
