import type { ReactNode } from 'react';
import { useCalendarQuery } from '../../api/calendar';
import { useDistributionsQuery } from '../../api/distributions';
import { Loaded } from '../../components/states';
import { useCohort } from '../cohorts/cohortTab';
import { Planner } from './Planner';

export default function CalendarTab(): ReactNode {
  const { id } = useCohort();
  const calendarQuery = useCalendarQuery(id);
  const distributionsQuery = useDistributionsQuery({ cohortId: id, withdrawn: 'false', pageSize: 1_000 });
  return (
    <Loaded query={calendarQuery}>
      {(calendar) => (
        <Loaded query={distributionsQuery}>
          {({ items }) => <Planner calendar={calendar} distributions={items} />}
        </Loaded>
      )}
    </Loaded>
  );
}
