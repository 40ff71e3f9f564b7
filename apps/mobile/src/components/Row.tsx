import { colors } from '@tenon/brand';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../theme/layout';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  title: string;
  caption?: string;
  /** An icon square or an avatar. */
  leading?: ReactNode;
  /** Beside the words where there is room, and under them where there is not. */
  chips?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** Under the caption. */
  children?: ReactNode;
  onPress?(): void;
}

/** One item of a list, as a card of its own. */
export function Row({ title, caption, leading, chips, trailing, children, onPress }: Props): ReactNode {
  // In large text, a long word needs the card's whole width, so what stood on either side goes above.
  const stacked = useWindowDimensions().fontScale >= 1.5;
  const end = trailing ?? (onPress && <ArrowRight2 size={16} color={colors.secondaryText} />);
  const body = (
    <View style={[!stacked && layout.fill, layout.chips]}>
      <View style={styles.words}>
        <Text variant="row">{title}</Text>
        {!!caption && <Text variant="caption">{caption}</Text>}
        {children}
      </View>
      {!!chips && <View style={[layout.chips, styles.chips]}>{chips}</View>}
    </View>
  );
  return (
    <Card accessible={!!onPress || !trailing} onPress={onPress} style={!stacked && layout.row}>
      {stacked ? (
        <View style={[layout.row, styles.ends]}>
          {leading}
          {end}
        </View>
      ) : (
        leading
      )}
      {body}
      {!stacked && end}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, gap: 1 },
  chips: { flexShrink: 1 },
  ends: { justifyContent: 'space-between' },
});
