import { useForm, type UseFormReturnType } from '@mantine/form';
import { skipToken } from '@reduxjs/toolkit/query';
import {
  addDays,
  mondayToFriday,
  nearestWithin,
  planRhythm,
  rhythmSchema,
  trainingOf,
  weekAround,
  type CalendarEditRequest,
  type CohortCalendar,
  type DayRange,
  type HolidayRegion,
  type Rhythm,
} from '@tenon/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHolidayRegionsQuery, useHolidaysQuery } from '../../../api/calendar';
import { zodErrors } from '../../../components/forms/zodErrors';
import { useCohort } from '../../cohorts/cohortTab';
import { usePlannerWords } from '../usePlannerWords';

/** Until the admin chooses a region, or none, it is the organization's own country. */
export type RhythmForm = UseFormReturnType<Rhythm & { holidayRegion?: string | null }>;

export interface RhythmState {
  form: RhythmForm;
  holidays: { region: string | null; regions: HolidayRegion[]; retry?(): unknown };
  previewing: boolean;
  setPreviewing(previewing: boolean): void;
  /** What applying would do. It is missing outside a preview, and while a field is wrong or holidays load. */
  edit: CalendarEditRequest | undefined;
}

const once = { refetchOnFocus: false };

function usualRhythm(training: DayRange): Rhythm {
  return {
    pattern: 'weeks',
    centerWeeks: 1,
    companyWeeks: 2,
    centerDays: mondayToFriday,
    companyDays: mondayToFriday,
    firstCenterDay: nearestWithin(training, weekAround(addDays(training.start, 6), 1).start),
    until: training.end,
    closures: [],
  };
}

export function useRhythm({ highlights, rhythm: lastApplied }: CohortCalendar): RhythmState {
  const { t } = useTranslation();
  const { language } = usePlannerWords();
  const cohort = useCohort();
  const [previewing, setPreviewing] = useState(false);
  const form: RhythmForm = useForm({
    initialValues: lastApplied ?? usualRhythm(trainingOf(cohort)),
    validate: zodErrors(rhythmSchema, { until: t('calendar.rhythm.badUntil') }),
    onValuesChange() {
      form.validate();
      setPreviewing(true);
    },
    clearInputErrorOnChange: false,
  });

  const regions = useHolidayRegionsQuery(language, once);
  const { holidayRegion: region = regions.data?.suggested ?? null } = form.values;
  const days = useHolidaysQuery(region ? { region, language, ...trainingOf(cohort) } : skipToken, once);
  const ready = previewing && !regions.isLoading && (!region || days.currentData !== undefined);

  const edit = useMemo(() => {
    const rhythm = ready && rhythmSchema.safeParse(form.values).data;
    if (!rhythm) return undefined;
    const context = { training: trainingOf(cohort), language, holidays: days.currentData };
    return { ...planRhythm(highlights, rhythm, context), rhythm: { ...rhythm, holidayRegion: region } };
  }, [ready, form.values, cohort, language, days.currentData, highlights, region]);

  const retry = [regions, days].find(({ isError }) => isError)?.refetch;
  return {
    form,
    holidays: { region, regions: regions.data?.regions ?? [], retry },
    previewing,
    setPreviewing,
    edit,
  };
}
