import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { useCohort } from '../cohorts/cohortTab';

export default function CalendarTab(): ReactNode {
  return <Card title={useCohort().name} />;
}
