import { agendaOf } from '@tenon/domain';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SectionLabel } from '../../../components/labels';
import { useScrollProps } from '../../../components/Screen';
import { useToday } from '../../../hooks/useToday';
import { layout } from '../../../theme/layout';
import { EntryRow, keyOf } from '../EntryRow';
import type { BookletSchedule } from '../schedule';
import { useCalendarWords } from '../useCalendarWords';
import { DateTile } from './DateTile';
import { sectionsAhead, sectionsPast, type Section } from './sections';

export function ListView({ schedule }: { schedule: BookletSchedule }): ReactNode {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const today = useToday();
  const [past, setPast] = useState(false);
  const agenda = useMemo(() => agendaOf(schedule, today), [schedule, today]);
  const sections = useMemo(
    () => (past ? sectionsPast(agenda) : sectionsAhead(agenda, today)),
    [agenda, past, today],
  );
  const turn =
    past || agenda.past.length > 0
      ? { label: t(past ? 'calendar.showAhead' : 'calendar.showPast'), onPress: () => setPast(!past) }
      : undefined;
  const emptiness = turn ? 'over' : 'empty';

  function titleOf({ key, month }: Section): string {
    if (key === 'overdue') return t('calendar.overdue');
    return words.month(month, month.slice(0, 4) === today.slice(0, 4) ? 'MMMM' : undefined);
  }

  return (
    <SectionList
      key={String(past)}
      {...useScrollProps()}
      sections={sections}
      keyExtractor={keyOf}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <View style={[layout.chips, styles.heading]}>
          <SectionLabel>{titleOf(section)}</SectionLabel>
          {turn && section === sections[0] && <Button {...turn} variant="link" style={styles.turn} />}
        </View>
      )}
      renderItem={({ item, section }) => (
        <EntryRow entry={item} dues={schedule.dues} tile={<DateTile entry={item} month={section.month} />} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={Calendar}
          title={t(`calendar.${emptiness}.title`)}
          hint={t(`calendar.${emptiness}.hint`)}
          action={turn}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', marginTop: -6 },
  turn: { marginBottom: -8, marginRight: -8 },
});
