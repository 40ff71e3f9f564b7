import { useNavigation } from '@react-navigation/native';
import { sizes } from '@tenon/brand';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../theme/layout';
import { IconButton } from './IconButton';
import { LargestTextScale, Text } from './Text';

export interface HeaderProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** One line and no caption, for when room is short. */
  brief?: boolean;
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
  brief,
  titleSize,
}: HeaderProps & { titleSize?: number }): ReactNode {
  // What trails goes under the title sooner than break one of its words.
  const minWidth = 110 * Math.min(useWindowDimensions().fontScale, largestScale);
  return (
    <LargestTextScale value={largestScale}>
      <View style={styles.header}>
        <View style={[layout.row, styles.line]}>
          {leading}
          <View style={[layout.fill, { minWidth }]}>
            {!!title && (
              <Text role="heading" variant="title" size={titleSize} numberOfLines={brief ? 1 : 3}>
                {title}
              </Text>
            )}
            {!!caption && !brief && (
              <Text variant="caption" numberOfLines={2}>
                {caption}
              </Text>
            )}
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </LargestTextScale>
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
  line: { flexWrap: 'wrap', rowGap: 6 },
  header: { gap: 10, paddingHorizontal: sizes.gutter, paddingTop: 16, paddingBottom: 10 },
});
