import {
  changesNothing,
  type AssignmentEdit,
  type CalendarEditRequest,
  type CohortCalendar,
  type Day,
  type DistributionRow,
  type Highlight,
} from '@tenon/domain';
import { useRef } from 'react';
import { useEditCalendarMutation } from '../../api/calendar';
import { useEditDistributionMutation } from '../../api/distributions';
import { useCohort } from '../cohorts/cohortTab';
import { useHistory, type History, type Step } from './useHistory';

/** The saved calendar and the ways to change it, each of which can be undone. They reject when the server refuses. */
export interface PlannerEdits extends Omit<History, 'perform'> {
  highlights: Highlight[];
  rev: number;
  apply(edit: CalendarEditRequest): Promise<void>;
  moveDue(distribution: DistributionRow, change: AssignmentEdit): Promise<void>;
}

export function usePlannerEdits({ highlights, rev }: CohortCalendar): PlannerEdits {
  const cohortId = useCohort().id;
  const [editCalendar] = useEditCalendarMutation();
  const [editDistribution] = useEditDistributionMutation();
  const { perform, ...history } = useHistory();
  // Where our own last move left each distribution, so that an undo notices anyone else's.
  const dueRevs = useRef(new Map<string, number>());

  function editing(edit: CalendarEditRequest): Step {
    return async () => editing((await editCalendar({ cohortId, ...edit }).unwrap()).undo);
  }

  function moving(id: string, from: Day, to: Day): Step {
    return async () => {
      const moved = await editDistribution({ id, dueDate: to, baseRev: dueRevs.current.get(id) }).unwrap();
      dueRevs.current.set(id, moved.rev);
      return moving(id, to, from);
    };
  }

  return {
    ...history,
    highlights,
    rev,
    async apply(edit) {
      if (edit.rhythm || !changesNothing(edit)) await perform(editing({ baseRev: rev, ...edit }));
    },
    moveDue(distribution, { dueDate = distribution.dueDate, baseRev = distribution.rev }) {
      dueRevs.current.set(distribution.id, baseRev);
      return perform(moving(distribution.id, distribution.dueDate, dueDate));
    },
  };
}

export interface PlannerDialogProps {
  edits: PlannerEdits;
  onClose(): void;
}
