import { Button } from '@mantine/core';
import {
  dueMarkIn,
  nearestWithin,
  trainingOf,
  withEdit,
  type CohortCalendar,
  type DistributionRow,
} from '@tenon/domain';
import { Add, Copy, Import } from 'iconsax-reactjs';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/organization';
import { IconButton } from '../../components/IconButton';
import { MoveDueDateDialog } from '../cohorts/activities/MoveDueDateDialog';
import { CohortActions, useCohort } from '../cohorts/cohortTab';
import { CopyDialog } from './CopyDialog';
import { YearCard } from './grid/YearCard';
import { HighlightDialog } from './HighlightDialog';
import { ImportDialog } from './import/ImportDialog';
import type { Task } from './plan';
import classes from './planner.module.css';
import { RhythmCard } from './rhythm/RhythmCard';
import { useRhythm } from './rhythm/useRhythm';
import { usePlannerEdits } from './usePlannerEdits';

interface PlannerProps {
  calendar: CohortCalendar;
  distributions: DistributionRow[];
}

export function Planner({ calendar, distributions }: PlannerProps): ReactNode {
  const { t } = useTranslation();
  const cohort = useCohort();
  const start = nearestWithin(trainingOf(cohort), useToday());
  const edits = usePlannerEdits(calendar);
  const rhythm = useRhythm(calendar);
  const [task, setTask] = useState<Task | null>(null);
  const { highlights } = calendar;
  const plan = useMemo(
    () => ({ highlights, dues: distributions.map((due) => ({ ...due, mark: dueMarkIn(due.tally) })) }),
    [highlights, distributions],
  );
  const preview = useMemo(() => rhythm.edit && withEdit(highlights, rhythm.edit), [highlights, rhythm.edit]);

  const dialog = { edits, onClose: () => setTask(null) };
  const moved = task?.name === 'due' && distributions.find(({ id }) => id === task.id);
  const blank = { title: '', kind: 'exam', start, end: start, weekdays: null } as const;
  return (
    <>
      {!cohort.closed && (
        <CohortActions>
          <IconButton
            icon={Copy}
            label={t('calendar.copy.open')}
            variant="default"
            size={42}
            radius={14}
            onClick={() => setTask({ name: 'copy' })}
          />
          <Button
            variant="default"
            leftSection={<Import size={18} aria-hidden />}
            onClick={() => setTask({ name: 'import' })}
          >
            {t('calendar.import.open')}
          </Button>
          <Button
            leftSection={<Add size={20} aria-hidden />}
            onClick={() => setTask({ name: 'highlight', highlight: blank })}
          >
            {t('calendar.form.add')}
          </Button>
        </CohortActions>
      )}
      <div className={classes.planner}>
        <YearCard plan={plan} preview={preview} edits={edits} onTask={setTask} />
        {!cohort.closed && <RhythmCard rhythm={rhythm} edits={edits} />}
      </div>
      {task?.name === 'highlight' && <HighlightDialog {...dialog} highlight={task.highlight} />}
      {moved && (
        <MoveDueDateDialog
          scope="cohort"
          assignment={moved}
          proposed={task.droppedOn}
          edit={(change) => ({ unwrap: () => edits.moveDue(moved, change) })}
          onClose={dialog.onClose}
        />
      )}
      {task?.name === 'import' && <ImportDialog {...dialog} />}
      {task?.name === 'copy' && <CopyDialog {...dialog} />}
    </>
  );
}
