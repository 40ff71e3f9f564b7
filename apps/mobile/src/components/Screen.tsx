import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { colors, sizes } from '@tenon/brand';
import { use, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEngine } from '../hooks/useServices';
import { SyncBanner } from '../pages/sync/SyncBanner';
import { layout } from '../theme/layout';
import { FormScrollView, RaisedFooterHeight } from './FormScrollView';

const footerPadding = 12;

interface Props {
  /** Stays at the top. */
  header?: ReactNode;
  /** Stays at the bottom, or on top of the keyboard: a `Footer`. */
  footer?: ReactNode;
  /** False for a screen that brings its own list, which then takes `useScrollProps`. */
  scroll?: boolean;
  /** Pulling down syncs. */
  refreshable?: boolean;
  /** What is kept in view between the caret and the keyboard. */
  roomUnderCaret?: number;
  children?: ReactNode;
}

/** The frame of every screen. It keeps the content clear of notches, the keyboard and the tab pill. */
export function Screen({
  header,
  footer,
  scroll = true,
  refreshable = false,
  roomUnderCaret,
  children,
}: Props): ReactNode {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const scrollProps = useScrollProps({ refreshable });
  const [footerHeight, setFooterHeight] = useState(0);
  // What the footer keeps free for the home bar goes under the keys.
  const underKeys = Math.max(0, bottom - footerPadding);
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      <SyncBanner />
      <RaisedFooterHeight value={Math.max(0, footerHeight - underKeys)}>
        {scroll ? (
          <FormScrollView {...scrollProps} roomUnderCaret={roomUnderCaret} style={layout.fill}>
            {children}
          </FormScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
      </RaisedFooterHeight>
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: underKeys }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** The white bar that holds a screen's main buttons. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: Math.max(bottom, footerPadding) }]}>{children}</View>;
}

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl' | 'tabIndex'
>;

/** Gutters, room for the tab pill, and pull-to-refresh, for a scroll view or a list. */
export function useScrollProps({ refreshable = true, gap = 10 } = {}): ScrollProps {
  const engine = useEngine();
  const { bottom } = useSafeAreaInsets();
  const underTabs = use(BottomTabBarHeightContext) !== undefined;
  const [refreshing, setRefreshing] = useState(false);
  const paddingBottom = Math.max(bottom, sizes.tabInset) + (underTabs ? sizes.tabPill + sizes.tabInset : 8);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await engine.account?.sync.now();
    setRefreshing(false);
  }

  return {
    contentContainerStyle: [styles.content, { gap, paddingBottom }],
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    refreshControl: refreshable ? (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        colors={[colors.accent]}
        tintColor={colors.accent}
      />
    ) : undefined,
  };
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingTop: 4 },
  footer: {
    gap: 10,
    paddingHorizontal: sizes.gutter,
    paddingTop: footerPadding,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
