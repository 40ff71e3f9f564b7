import { colors, radii, sizes, tones } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { SectionLabel } from './labels';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A titled card of `MenuRow`s. */
export function Menu({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </View>
    </>
  );
}

interface RowProps extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  label: string;
  value?: string;
  danger?: boolean;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

export function MenuRow({ icon: Glyph, label, value, danger, trailing, ...props }: RowProps): ReactNode {
  return (
    <Touchable {...props} style={[layout.row, styles.row]}>
      <Glyph size={21} color={danger ? tones.late.ink : colors.accent} />
      <View style={[layout.fill, layout.row, styles.ruled]}>
        <View style={[layout.fill, layout.chips, styles.words]}>
          <Text variant="input" tone={danger ? 'late' : undefined}>
            {label}
          </Text>
          {!!value && <Text variant="caption">{value}</Text>}
        </View>
        {trailing ?? <ArrowRight2 size={16} color={colors.secondaryText} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  // Every row has a line above it, and this hides the first.
  rows: { marginTop: -1 },
  row: { gap: 14, paddingLeft: 14 },
  ruled: {
    minHeight: sizes.field,
    paddingVertical: 8,
    paddingRight: 14,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  words: { justifyContent: 'space-between', rowGap: 0 },
});
