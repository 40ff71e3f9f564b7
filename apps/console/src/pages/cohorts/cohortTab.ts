import type { AdminCohort } from '@tenon/domain';
import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useOutletContext } from 'react-router';

export interface CohortTabContext {
  cohort: AdminCohort;
  actionsSlot: HTMLElement | null;
}

/** The cohort whose page this tab is in. */
export function useCohort(): AdminCohort {
  return useOutletContext<CohortTabContext>().cohort;
}

/** Puts a tab's buttons in the header of the cohort's page. */
export function CohortActions({ children }: { children: ReactNode }): ReactNode {
  const { actionsSlot } = useOutletContext<CohortTabContext>();
  return actionsSlot && createPortal(children, actionsSlot);
}
