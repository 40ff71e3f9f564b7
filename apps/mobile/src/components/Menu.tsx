import { colors, sizes, tones } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { layout } from '../theme/layout';
import { Card } from './Card';
import { SectionLabel } from './labels';
import { ListItem, type ListItemProps } from './ListItem';
import { Text } from './Text';

/** A titled card of `MenuRow`s. */
export function Menu({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </>
  );
}

interface RowProps extends Omit<ListItemProps, 'leading' | 'children'> {
  icon: Icon;
  label: string;
  value?: string;
  danger?: boolean;
}

export function MenuRow({ icon: Glyph, label, value, danger, trailing, ...props }: RowProps): ReactNode {
  return (
    <>
      <Divider bold style={styles.divider} />
      <ListItem
        {...props}
        leading={<Glyph size={21} color={danger ? tones.late.ink : colors.accent} />}
        trailing={trailing ?? <ArrowRight2 size={16} color={colors.secondaryText} />}
        style={styles.row}
      >
        <View style={[layout.chips, styles.words]}>
          <Text variant="input" tone={danger ? 'late' : undefined}>
            {label}
          </Text>
          {!!value && <Text variant="caption">{value}</Text>}
        </View>
      </ListItem>
    </>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: 0 },
  // Every row has a line above it, and this hides the first.
  rows: { marginTop: -1 },
  divider: { marginLeft: 47 },
  row: { minHeight: sizes.field },
  words: { justifyContent: 'space-between', rowGap: 0 },
});
