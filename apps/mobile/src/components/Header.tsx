import { useNavigation } from '@react-navigation/native';
import { sizes } from '@tenon/brand';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Under the title, across the whole width. */
  children?: ReactNode;
}

// A header does not scroll, so large text must leave room for the screen under it.
const largestScale = 1.4;
const longTitle = 20;

export function Header({
  title,
  caption,
  leading,
  trailing,
  children,
  titleSize,
}: HeaderProps & { titleSize?: number }): ReactNode {
  return (
    <View style={styles.header}>
      <View style={layout.row}>
        {leading}
        <View style={layout.fill}>
          {!!title && (
            <Text
              role="heading"
              variant="title"
              size={titleSize}
              numberOfLines={3}
              maxFontSizeMultiplier={largestScale}
            >
              {title}
            </Text>
          )}
          {!!caption && (
            <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={largestScale}>
              {caption}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

export function BackHeader(props: Omit<HeaderProps, 'leading'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Header
      {...props}
      titleSize={props.title.length > longTitle ? 18 : 22}
      leading={<IconButton icon={ArrowLeft2} label={t('common.back')} onPress={() => navigation.goBack()} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: sizes.gutter, paddingTop: 16, paddingBottom: 10 },
});
