import { Group, SegmentedControl, Text } from '@mantine/core';
import {
  layOutDays,
  staysIn,
  trainingOf,
  trainingYears,
  yearsLabel,
  type DayRange,
  type PlannedHighlight,
} from '@tenon/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { useToday } from '../../../api/organization';
import { Card } from '../../../components/Card';
import { useCohort } from '../../cohorts/cohortTab';
import type { Plan } from '../plan';
import { HistoryButtons } from './HistoryButtons';
import { Legend } from './Legend';
import { YearGrid, type YearProps } from './YearGrid';

function totalsOf(plan: Plan, preview: PlannedHighlight[], training: DayRange) {
  const [saved, days] = [layOutDays(plan, training), layOutDays({ highlights: preview, dues: [] }, training)];
  const { center = 0, company = 0 } = Object.fromEntries(
    staysIn(days).map((stay) => [stay.kind, stay.days.length]),
  );
  return { center, company, changed: days.filter(({ kind }, index) => kind !== saved[index]?.kind).length };
}

export function YearCard(props: YearProps): ReactNode {
  const { plan, preview, edits } = props;
  const { t } = useTranslation();
  const cohort = useCohort();
  const years = useMemo(() => trainingYears(trainingOf(cohort), plan), [cohort, plan]);
  const today = useToday();
  const [address, setAddress] = useSearchParams();
  const shown = address.get('year') ?? today;
  const year = years.findLast(({ start }) => start <= shown) ?? years[0]!;
  const readOnly = cohort.closed || preview !== undefined;
  const title = preview
    ? t('calendar.rhythm.previewing')
    : t(readOnly ? 'calendar.grid' : 'calendar.dragHint');

  const actions = (
    <Group gap={4} mih={34}>
      {years.length > 1 && (
        <SegmentedControl
          size="xs"
          aria-label={t('calendar.year')}
          data={years.map((option) => ({ value: option.start, label: yearsLabel(option) }))}
          value={year.start}
          onChange={(start) => setAddress({ year: start }, { replace: true, preventScrollReset: true })}
        />
      )}
      {!readOnly && <HistoryButtons edits={edits} />}
    </Group>
  );
  return (
    <Card title={title} actions={actions} flex="999 1 28rem">
      <YearGrid {...props} year={year} readOnly={readOnly} />
      <Legend />
      <Text role="status" size="xs" c={preview ? 'accent' : 'dimmed'} fw={preview && 600} ta="center" mt={6}>
        {preview && t('calendar.rhythm.totals', totalsOf(plan, preview, trainingOf(cohort)))}
        {!readOnly && t('calendar.keysHint')}
      </Text>
    </Card>
  );
}
