import { colors, radii } from '@tenon/brand';
import { coveredDays, covers, isWithin, weekdayOf, type Highlight } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SectionLabel } from '../../components/labels';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDates } from '../../hooks/useDates';
import { useToday } from '../../hooks/useToday';
import { layout } from '../../theme/layout';
import { DueRow } from './DueRow';
import { kindIcons } from './kindIcons';
import type { DueActivity } from './schedule';
import { useCalendarWords } from './useCalendarWords';

interface Props {
  highlight: Highlight;
  dues: DueActivity[];
  onDismiss(): void;
}

export function HighlightSheet({ highlight, dues, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const words = useCalendarWords();
  const today = useToday();
  const { kind, start, end, weekdays } = highlight;
  const days = coveredDays(highlight);
  const ends = [...new Set([start, end])].map(dates.withWeekday).join(' – ');
  // A due date on the weekend in the middle of a period belongs to that period too.
  const due = dues.filter(({ dueDate }) => isWithin(highlight, dueDate));

  return (
    <Sheet
      title={words.title(highlight)}
      caption={`${ends} ${dates.format(end, 'YYYY')}`}
      onDismiss={onDismiss}
    >
      <View style={layout.chips}>
        <Chip label={t(`calendar.kinds.${kind}`)} tone={kind} icon={kindIcons[kind]} />
        <Chip label={t('calendar.days', { count: days.length })} tone="other" />
        {weekdays && start < end && <Chip label={words.weekdays(days.map(weekdayOf))} tone="other" />}
        {covers(highlight, today) && <Chip label={t('calendar.now')} />}
        {start > today && <Chip label={dates.relative(start)} />}
      </View>
      <SectionLabel>{t('calendar.sheet.due')}</SectionLabel>
      <View style={styles.dues}>
        {due.map((item) => (
          <DueRow key={item.activity.id} due={item} onLeave={onDismiss} />
        ))}
        {due.length === 0 && (
          <Text muted style={styles.none}>
            {t('calendar.sheet.nothingDue')}
          </Text>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dues: { gap: 4, padding: 4, borderRadius: radii.card + 4, backgroundColor: colors.field },
  none: { padding: 12 },
});
