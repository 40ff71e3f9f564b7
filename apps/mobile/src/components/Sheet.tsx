import { colors, radii, sizes } from '@tenon/brand';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedFieldInView } from '../hooks/useFocusedFieldInView';
import { backdropColor } from '../theme/themes';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface Props extends OverlayProps {
  caption?: string;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

export function Sheet({ caption, footer, children, ...overlay }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const scrollRef = useFocusedFieldInView();
  return (
    <Overlay {...overlay}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={overlay.onDismiss}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View style={[styles.space, { minHeight: top + 24 }]} />
      <View style={[sheetShape, { paddingBottom: Math.max(bottom, sizes.gutter) }]}>
        {/* A new subject starts from the top. */}
        <ScrollView
          key={overlay.title}
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <SheetHeading title={overlay.title} caption={caption} />
          {children}
        </ScrollView>
        {!!footer && <View style={styles.footer}>{footer}</View>}
        <SheetClose onPress={overlay.onDismiss} />
      </View>
    </Overlay>
  );
}

export function SheetHeading({ title, caption }: Pick<Props, 'title' | 'caption'>): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" size={title.length > 80 ? 15 : undefined}>
        {title}
      </Text>
      {!!caption && <Text variant="caption">{caption}</Text>}
    </View>
  );
}

export function SheetClose({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={CloseCircle}
      color={colors.secondaryText}
      label={t('common.close')}
      onPress={onPress}
      style={styles.close}
    />
  );
}

export const sheetShape: ViewStyle = {
  flexShrink: 1,
  overflow: 'hidden',
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
  backgroundColor: colors.card,
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: backdropColor },
  space: { flexGrow: 1, pointerEvents: 'none' },
  content: { gap: 8, paddingHorizontal: sizes.gutter },
  heading: { gap: 2, marginTop: 22, marginBottom: 6, marginRight: 36 },
  footer: { gap: 8, paddingHorizontal: sizes.gutter, paddingTop: 14 },
  close: { position: 'absolute', top: 12, right: 10 },
});
