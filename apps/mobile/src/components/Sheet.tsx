import { colors, radii, sizes } from '@tenon/brand';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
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
  const { t } = useTranslation();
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
      <View style={[styles.sheet, { paddingBottom: Math.max(bottom, sizes.gutter) }]}>
        {/* A new subject starts from the top. */}
        <ScrollView
          key={overlay.title}
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.heading}>
            <Text role="heading" variant="heading" size={overlay.title.length > 80 ? 15 : undefined}>
              {overlay.title}
            </Text>
            {!!caption && <Text variant="caption">{caption}</Text>}
          </View>
          {children}
        </ScrollView>
        {!!footer && <View style={styles.footer}>{footer}</View>}
        <IconButton
          icon={CloseCircle}
          color={colors.secondaryText}
          label={t('common.close')}
          onPress={overlay.onDismiss}
          style={styles.close}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: backdropColor },
  space: { flexGrow: 1, pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: 8, paddingHorizontal: sizes.gutter, paddingTop: 22 },
  heading: { gap: 2, marginBottom: 6, marginRight: 36 },
  footer: { gap: 8, paddingHorizontal: sizes.gutter, paddingTop: 14 },
  close: { position: 'absolute', top: 12, right: 10 },
});
