import { useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const drawingMs = 100;

type ListProps<Item> = Pick<FlatListProps<Item>, 'onScrollToIndexFailed'> & {
  ref: RefObject<FlatList<Item> | null>;
};

/** Scrolls a list whose rows differ in height. It cannot know where a row is until it has drawn those before it. */
export function useScrollToIndex<Item>(): [scrollTo: (index: number) => void, listProps: ListProps<Item>] {
  const ref = useRef<FlatList<Item>>(null);
  const animated = !useReducedMotion();
  const scrollTo = (index: number): void => ref.current?.scrollToIndex({ index, animated });
  return [
    scrollTo,
    {
      ref,
      onScrollToIndexFailed({ index, highestMeasuredFrameIndex }) {
        ref.current?.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
        setTimeout(() => scrollTo(index), drawingMs);
      },
    },
  ];
}
