import { colors, sizes } from '@tenon/brand';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { IconButton } from '../../../components/IconButton';
import { Overlay } from '../../../components/Overlay';
import { Text } from '../../../components/Text';
import { layout } from '../../../theme/layout';

interface Props {
  uri: string;
  label: string;
  aspectRatio: number;
  onDismiss(): void;
}

/** A photo on the whole screen. Pinching or a double tap zooms. */
export function PhotoViewer({ uri, label, aspectRatio, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [room, setRoom] = useState<LayoutRectangle>();
  return (
    <Overlay title={label} onDismiss={onDismiss}>
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={[layout.row, styles.heading]}>
          <Text role="heading" variant="row" color={colors.card} numberOfLines={2} style={layout.fill}>
            {label}
          </Text>
          <IconButton icon={CloseCircle} label={t('common.close')} onPress={onDismiss} />
        </View>
        {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
        <GestureHandlerRootView
          style={styles.stage}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        >
          {room && (
            <ResumableZoom extendGestures maxScale={4}>
              <Image
                source={uri}
                accessibilityLabel={label}
                cachePolicy="none"
                allowDownscaling={false}
                draggable={false}
                style={fitContainer(aspectRatio, room)}
              />
            </ResumableZoom>
          )}
        </GestureHandlerRootView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.text },
  heading: { paddingHorizontal: sizes.gutter, paddingVertical: 12 },
  stage: { flex: 1, overflow: 'hidden' },
});
