import { colors, radii, tones } from '@tenon/brand';
import { bandsOf, daysIn, weekAround, type CalendarDay, type Day } from '@tenon/domain';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type DimensionValue } from 'react-native';
import { Text } from '../../components/Text';
import { useDates } from '../../hooks/useDates';
import { useToday } from '../../hooks/useToday';
import { layout } from '../../theme/layout';
import { DueGlyph, KindGlyph } from './marks';
import type { DueActivity } from './schedule';
import { useCalendarWords } from './useCalendarWords';

interface Props {
  days: (CalendarDay<DueActivity> | null)[];
  chosen?: Day;
  /** Without it, the days are only shown. */
  onChoose?(day: Day): void;
}

// Seven columns leave no room for more. The chosen day is listed below at any text size.
const largestScale = 1.3;
const columns = (count: number): DimensionValue => `${(count * 100) / 7}%`;

/** Seven days, over the bands of their highlights. */
export function WeekRow({ days, chosen, onChoose }: Props): ReactNode {
  const words = useCalendarWords();
  return (
    <View style={styles.week}>
      {bandsOf(days).map(({ kind, from, length }, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.band,
            { left: columns(from), width: columns(length), backgroundColor: tones[kind].ground },
          ]}
        >
          <KindGlyph kind={kind} size={10} />
        </View>
      ))}
      {days.map((cell, column) => {
        if (!cell) return <View key={column} style={styles.day} />;
        const face = <DayFace {...cell} chosen={cell.day === chosen} />;
        return onChoose ? (
          // Not a Touchable: a spring for each day would slow every change of month.
          <Pressable
            key={column}
            role="button"
            aria-label={words.spoken(cell)}
            accessibilityState={{ selected: cell.day === chosen }}
            onPress={() => onChoose(cell.day)}
            style={({ pressed }) => [styles.day, pressed && styles.pressed]}
          >
            {face}
          </Pressable>
        ) : (
          <View key={column} accessible role="img" aria-label={words.spoken(cell)} style={styles.day}>
            {face}
          </View>
        );
      })}
    </View>
  );
}

function DayFace({ day, kind, mark, chosen }: CalendarDay & { chosen: boolean }): ReactNode {
  const isToday = useToday() === day;
  const ink = kind ? tones[kind].ink : colors.secondaryText;
  return (
    <>
      {(chosen || isToday) && <View style={[styles.disc, isToday ? styles.today : styles.chosen]} />}
      <Text variant="row" color={isToday ? colors.card : ink} maxFontSizeMultiplier={largestScale}>
        {Number(day.slice(8))}
      </Text>
      {mark && (
        <View style={styles.mark}>
          <DueGlyph mark={mark} />
        </View>
      )}
    </>
  );
}

export const WeekdayInitials = memo(function WeekdayInitials(): ReactNode {
  const { format, firstWeekday } = useDates();
  return (
    <View aria-hidden style={styles.week}>
      {daysIn(weekAround(useToday(), firstWeekday)).map((day) => (
        <Text
          key={day}
          variant="chip"
          muted
          centered
          maxFontSizeMultiplier={largestScale}
          style={layout.fill}
        >
          {format(day, 'dd').charAt(0).toUpperCase()}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.icon,
    paddingLeft: 3.5,
    paddingTop: 3,
  },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', height: 50, paddingBottom: 2 },
  pressed: { opacity: 0.5 },
  mark: { position: 'absolute', bottom: 2 },
  disc: { position: 'absolute', top: 10, width: 28, height: 28, borderRadius: 14 },
  chosen: { borderWidth: 2, borderColor: colors.timber },
  today: { backgroundColor: colors.timber },
});
