import { colors, fills, sizes } from '@tenon/brand';
import { dueMarks, highlightKinds, layOutDays, monthRange, type CalendarDay, type Day } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useToday } from '../../../hooks/useToday';
import { DueGlyph, KindGlyph } from '../marks';
import type { BookletSchedule } from '../schedule';
import { useCalendarWords } from '../useCalendarWords';

interface Props {
  schedule: BookletSchedule;
  month: Day;
  onPress(): void;
}

/** One month of the year as a line of days. A tap opens that month. */
export function MonthStrip({ schedule, month, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const today = useToday();
  const days = layOutDays(schedule, monthRange(month));
  const dues = days.flatMap((day) => day.dues);
  const spoken = [
    words.month(month),
    ...highlightKinds.map((kind) => {
      const count = days.filter((day) => day.kind === kind).length;
      return (
        count &&
        t('calendar.labelled', { label: t(`calendar.kinds.${kind}`), value: t('calendar.days', { count }) })
      );
    }),
    ...dueMarks.map((mark) => {
      const value = dues.filter((due) => due.mark === mark).length;
      return value && t('calendar.labelled', { label: t(`calendar.marks.${mark}`), value });
    }),
  ];

  return (
    <Touchable aria-label={spoken.filter(Boolean).join('. ')} onPress={onPress} style={styles.strip}>
      <Text variant="chip" muted numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.name}>
        {words.month(month, 'MMM').replace('.', '')}
      </Text>
      <View style={styles.days}>
        {days.map((cell, index) => (
          <DayBar
            key={cell.day}
            {...cell}
            startsBand={cell.kind !== days[index - 1]?.kind}
            isToday={cell.day === today}
          />
        ))}
      </View>
    </Touchable>
  );
}

function DayBar({
  kind,
  mark,
  startsBand,
  isToday,
}: CalendarDay & { startsBand: boolean; isToday: boolean }): ReactNode {
  return (
    <View style={[styles.day, { backgroundColor: fills[kind ?? 'free'] }]}>
      {kind && startsBand && <KindGlyph kind={kind} size={7.5} strong />}
      {mark && (
        <View style={styles.mark}>
          <DueGlyph mark={mark} size={7.5} />
        </View>
      )}
      {isToday && <View style={styles.today} />}
    </View>
  );
}

const gapShare = 0.3;

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', height: sizes.touch },
  name: { width: 34 },
  days: { flex: 1, flexDirection: 'row' },
  day: {
    alignItems: 'center',
    width: `${100 / 31 - gapShare}%`,
    height: 36,
    marginLeft: `${gapShare}%`,
    paddingVertical: 4,
    borderRadius: 3.5,
  },
  mark: { marginTop: 'auto', paddingVertical: 1.5, borderRadius: 4, backgroundColor: colors.card },
  today: { position: 'absolute', inset: -1, borderWidth: 1.5, borderRadius: 4.5, borderColor: colors.timber },
});
