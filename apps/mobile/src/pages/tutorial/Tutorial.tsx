import { colors, fills, sizes } from '@tenon/brand';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  Carousel,
  Pagination,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { layout } from '../../theme/layout';
import { topics, TutorialCard } from './TutorialCard';

/** Leaves upward swipes to a card whose large text needs scrolling. */
const sidewaysOnly = (pan: CarouselPanGesture): unknown => pan.activeOffsetX([-10, 10]);

export function Tutorial({ onEnd }: { onEnd(): void }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const carousel = useRef<CarouselRef>(null);
  const progress = useSharedValue(0);
  const [current, setCurrent] = useState(0);
  const last = current === topics.length - 1;

  function turnTo(index: number): void {
    carousel.current?.scrollTo({ index, animated: true });
    setCurrent(index);
  }
  useAndroidBack(current > 0, () => turnTo(current - 1));

  return (
    <Screen scroll={false}>
      <View style={[layout.row, styles.top]}>
        <Text variant="caption" weight={600} aria-live="polite" style={layout.fill}>
          {t('tutorial.position', { card: current + 1, total: topics.length })}
        </Text>
        <Button variant="link" label={t('tutorial.skip')} onPress={onEnd} />
      </View>
      <Carousel
        ref={carousel}
        data={topics}
        loop={false}
        // By default only a flick turns the card, and a slow drag springs back however far it went.
        snapMode="nearest"
        snapMomentum={0.12}
        progress={progress}
        style={layout.fill}
        onConfigurePanGesture={sidewaysOnly}
        onSnapToItem={setCurrent}
        renderItem={({ item, index }) => <TutorialCard topic={item} shown={index === current} />}
      />
      <View style={[styles.bottom, { paddingBottom: Math.max(bottom, sizes.gutter) }]}>
        <Pagination
          count={topics.length}
          progress={progress}
          containerStyle={styles.dots}
          dotStyle={styles.dot}
          activeDotStyle={styles.activeDot}
        />
        <Button
          arrow
          variant="dark"
          label={t(last ? 'tutorial.start' : 'tutorial.next')}
          onPress={last ? onEnd : () => turnTo(current + 1)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingLeft: sizes.gutter + 4, paddingRight: 12, paddingVertical: 8 },
  bottom: { gap: 16, paddingTop: 16, paddingHorizontal: sizes.gutter },
  dots: { alignSelf: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: fills.other },
  activeDot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accentBright },
});
