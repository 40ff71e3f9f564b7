import type { ComponentType } from 'react';
import type { RouteObject } from 'react-router';
import { CrashPage } from './shell/CrashPage';
import { SignedInGate, SignedOutGate } from './shell/gates';
import { NotFoundPage } from './shell/NotFoundPage';
import { Providers } from './shell/Providers';

/** A page is its file's default export, loaded when first visited. An empty path is its parent's index. */
function page(
  path: string,
  load: () => Promise<{ default: ComponentType }>,
  children?: RouteObject[],
): RouteObject {
  const lazy = async () => ({ Component: (await load()).default });
  return path === '' ? { index: true, lazy } : { path, lazy, children };
}

// prettier-ignore
const signedOutPages = [
  page('sign-in', () => import('./pages/auth/SignInPage')),
];

const signedInPages = [
  page('', () => import('./pages/monitoring/MonitoringPage')),
  page('monitoring/cohorts/:cohortId', () => import('./pages/monitoring/cohort/CohortReportPage')),
  page('monitoring/booklets/:enrollmentId', () => import('./pages/monitoring/booklet/BookletPage'), [
    page('', () => import('./pages/monitoring/booklet/ActivitiesTab')),
    page('skills', () => import('./pages/monitoring/booklet/SkillsTab')),
    page('history', () => import('./pages/monitoring/booklet/HistoryTab')),
  ]),
  page('monitoring/distributions/:id', () => import('./pages/monitoring/distribution/DistributionPage')),
  page('monitoring/distributions/:id/answers', () => import('./pages/monitoring/distribution/AnswersPage')),
  page('monitoring/reminders', () => import('./pages/monitoring/reminders/ReminderLogPage')),

  page('cohorts/:cohortId', () => import('./pages/cohorts/CohortPage'), [
    page('calendar', () => import('./pages/calendar/CalendarTab')),
  ]),

  page('users', () => import('./pages/users/UsersPage')),

  page('deletion-requests', () => import('./pages/deletion/DeletionRequestsPage')),

  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  {
    Component: Providers,
    HydrateFallback: () => null,
    children: [
      { Component: SignedOutGate, ErrorBoundary: CrashPage, children: signedOutPages },
      { Component: SignedInGate, children: [{ ErrorBoundary: CrashPage, children: signedInPages }] },
    ],
  },
];
