import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { layout } from '../theme/layout';
import { SectionLabel } from './labels';
import { useScrollProps } from './Screen';

interface Props<Item> {
  /** Empty groups are left out. */
  groups: { label: string; items: Item[] }[];
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

const easeIn = FadeInDown.duration(240);

/** A screen's list of cards under labels. It draws only what is near the window, and pulling it down syncs. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderItem,
  header,
  empty,
}: Props<Item>): ReactNode {
  const scrollProps = useScrollProps();
  return (
    <Animated.View entering={easeIn} style={layout.fill}>
      <FlatList
        {...scrollProps}
        data={groups.flatMap(({ label, items }) => (items.length > 0 ? [label, ...items] : []))}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        renderItem={({ item }) =>
          typeof item === 'string' ? <SectionLabel>{item}</SectionLabel> : renderItem(item)
        }
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        keyboardDismissMode="on-drag"
        initialNumToRender={6}
        maxToRenderPerBatch={5}
        windowSize={5}
      />
    </Animated.View>
  );
}
