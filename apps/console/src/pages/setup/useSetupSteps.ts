import {
  Award,
  Buildings2,
  Calendar,
  DocumentText,
  People,
  Send2,
  Teacher,
  type Icon,
} from 'iconsax-reactjs';
import { useSetupQuery } from '../../api/organization';

interface SetupStep {
  name: 'contact' | 'framework' | 'template' | 'cohort' | 'enrollment' | 'calendar' | 'distribution';
  done: boolean;
  icon: Icon;
  /** Null for a step that needs a cohort first. */
  to: string | null;
}

/** The way from an empty organization to a running cohort. Null once one runs, whatever steps were skipped. */
export function useSetupSteps(): { steps: SetupStep[]; next: SetupStep; taken: number } | null {
  const setup = useSetupQuery().data;
  if (!setup || (setup.enrollment && setup.distribution)) return null;

  const inCohort = (tab: string) => setup.cohortId && `/cohorts/${setup.cohortId}/${tab}`;
  const steps: SetupStep[] = [
    { name: 'contact', done: setup.contact, icon: Buildings2, to: '/settings' },
    { name: 'framework', done: setup.framework, icon: Award, to: '/frameworks' },
    { name: 'template', done: setup.template, icon: DocumentText, to: '/templates' },
    { name: 'cohort', done: setup.cohortId !== null, icon: Teacher, to: '/cohorts/new' },
    { name: 'enrollment', done: setup.enrollment, icon: People, to: inCohort('apprentices') },
    { name: 'calendar', done: setup.calendar, icon: Calendar, to: inCohort('calendar') },
    { name: 'distribution', done: setup.distribution, icon: Send2, to: inCohort('activities') },
  ];
  const taken = steps.filter(({ done }) => done);
  // A step that was skipped comes up again only after those that follow it.
  const onward = steps.slice(steps.findLastIndex(({ done }) => done) + 1);
  return { steps, next: [...onward, ...steps].find(({ done }) => !done)!, taken: taken.length };
}
