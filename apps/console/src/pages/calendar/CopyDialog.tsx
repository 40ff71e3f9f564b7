import { Checkbox, Select, Stack } from '@mantine/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { copyHighlights, isSameIntake, missingFrom, trainingOf, weeksApart } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendarQuery } from '../../api/calendar';
import { useCohortsQuery } from '../../api/cohorts';
import { describeFailure } from '../../api/failures';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../i18n/useFormat';
import { useCohort } from '../cohorts/cohortTab';
import { AdditionButtons } from './AdditionButtons';
import type { PlannerDialogProps } from './usePlannerEdits';

export function CopyDialog({ edits, onClose }: PlannerDialogProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const cohort = useCohort();
  const [sourceId, setSourceId] = useState<string | null>(null);
  const [shiftChosen, setShiftChosen] = useState<boolean>();
  const cohorts = useCohortsQuery({ pageSize: 1_000 });
  const { currentData: calendar, error = cohorts.error } = useCalendarQuery(sourceId ?? skipToken);

  const others = cohorts.data?.items.filter(({ id }) => id !== cohort.id) ?? [];
  const source = others.find(({ id }) => id === sourceId);
  const weeks = source ? weeksApart(source.startDate, cohort.startDate) : 0;
  const shift = shiftChosen ?? !isSameIntake(weeks);
  const drafts = copyHighlights(calendar?.highlights ?? [], trainingOf(cohort), shift ? weeks : 0);
  const count = drafts.flatMap(missingFrom(edits.highlights)).length;

  return (
    <Dialog title={t('calendar.copy.title')} onClose={onClose}>
      <Stack>
        <Select
          searchable
          label={t('calendar.copy.from')}
          placeholder={t('calendar.copy.choose')}
          nothingFoundMessage={t('calendar.copy.noCohort')}
          description={source && format.dayRange(source.startDate, source.endDate)}
          data={others.map(({ id, name }) => ({ value: id, label: name }))}
          value={sourceId}
          onChange={setSourceId}
        />
        {weeks !== 0 && (
          <Checkbox
            label={t('calendar.copy.shift')}
            description={t('calendar.copy.shiftHint')}
            checked={shift}
            onChange={() => setShiftChosen(!shift)}
          />
        )}
        {error !== undefined && <Notice tone="late">{describeFailure(error)}</Notice>}
        {calendar && (
          <Notice>{count > 0 ? t('calendar.copy.ready', { count }) : t('calendar.copy.nothing')}</Notice>
        )}
        <AdditionButtons drafts={drafts} edits={edits} onClose={onClose} />
      </Stack>
    </Dialog>
  );
}
