import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { colors, sizes } from '@tenon/brand';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import TaskSquare from 'iconsax-react-nativejs/dist/esm/TaskSquare';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { layout } from '../theme/layout';
import { usePreloadedTabs } from './preloading';

const icons = { Activities: TaskSquare, Skills: MedalStar, Calendar, Profile: User };
export type TabName = keyof typeof icons;

/** The booklet's three tabs in a floating pill, and Profile as a round button beside it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  usePreloadedTabs(navigation);
  const tab = (name: TabName): ReactNode => (
    <Tab name={name} selected={state.routes[state.index]?.name === name} navigation={navigation} />
  );

  return (
    <View role="tablist" style={[styles.bar, { bottom: Math.max(insets.bottom, sizes.tabInset) }]}>
      <View style={[layout.floating, styles.pill, layout.fill]}>
        {tab('Activities')}
        {tab('Skills')}
        {tab('Calendar')}
      </View>
      <View style={[layout.floating, styles.pill, styles.round]}>{tab('Profile')}</View>
    </View>
  );
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: TabName;
  selected: boolean;
}

const Tab = memo(function Tab({ name, selected, navigation }: TabProps): ReactNode {
  const { t } = useTranslation();
  const Glyph = icons[name];
  const color = selected ? colors.card : colors.onTimberInactive;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      style={[layout.centered, styles.tab, selected && styles.selected]}
    >
      <Glyph size={22} color={color} variant={selected ? 'Bold' : 'Linear'} />
      <Text size={10.5} weight={600} color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {t(`shell.tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

const borderRadius = sizes.tabPill / 2;

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: sizes.tabInset, right: sizes.tabInset, flexDirection: 'row', gap: 10 },
  pill: {
    flexDirection: 'row',
    height: sizes.tabPill,
    padding: 5,
    borderRadius,
    backgroundColor: colors.timber,
  },
  round: { width: sizes.tabPill },
  tab: { flexGrow: 1, gap: 1, borderRadius },
  selected: { backgroundColor: colors.timberSelected },
});
