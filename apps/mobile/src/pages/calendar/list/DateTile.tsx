import { radii, tones } from '@tenon/brand';
import { monthOf, type Day } from '@tenon/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useDates } from '../../../hooks/useDates';
import { layout } from '../../../theme/layout';
import type { Entry } from '../EntryRow';

const markTones = { late: 'late', open: 'other', done: 'done' } as const;

/** An entry's first day, with its weekday, or with its month when that is not the one it is listed under. */
export function DateTile({ entry, month }: { entry: Entry; month: Day }): ReactNode {
  const { format } = useDates();
  const tone = 'due' in entry ? markTones[entry.due.mark] : entry.highlight.kind;
  return (
    <View style={[layout.centered, styles.tile, { backgroundColor: tones[tone].ground }]}>
      <Text variant="heading" tone={tone} maxFontSizeMultiplier={1.4}>
        {format(entry.start, 'D')}
      </Text>
      <Text variant="chip" size={11} tone={tone} maxFontSizeMultiplier={1.4}>
        {format(entry.start, monthOf(entry.start) === month ? 'ddd' : 'MMM')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 46, minHeight: 48, padding: 4, borderRadius: radii.icon },
});
