import type { ComponentType } from 'react';
import { replace, type RouteObject } from 'react-router';
import { stepPaths } from './pages/auth/stepPaths';
import { CohortReportPage } from './pages/monitoring/cohort/CohortReportPage';
import { MonitoringPage, prefetchOverview } from './pages/monitoring/MonitoringPage';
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

const signedOutPages: RouteObject[] = [
  {
    lazy: async () => ({ Component: (await import('./pages/auth/SignInPage')).default }),
    children: Object.entries(stepPaths).map(([step, path]) => ({ path, handle: step, element: null })),
  },
];

const signedInPages: RouteObject[] = [
  // Nearly every visit begins with these two, so they come with the shell.
  { index: true, Component: MonitoringPage, loader: prefetchOverview },
  { path: 'monitoring/cohorts/:cohortId', Component: CohortReportPage },
  page('monitoring/booklets/:enrollmentId', () => import('./pages/monitoring/booklet/BookletPage'), [
    page('', () => import('./pages/monitoring/booklet/ActivitiesTab')),
    page('skills', () => import('./pages/monitoring/booklet/SkillsTab')),
    page('history', () => import('./pages/monitoring/booklet/HistoryTab')),
  ]),
  page('monitoring/distributions/:id', () => import('./pages/monitoring/distribution/DistributionPage')),
  page('monitoring/distributions/:id/answers', () => import('./pages/monitoring/distribution/AnswersPage')),
  page('monitoring/reminders', () => import('./pages/monitoring/reminders/ReminderLogPage')),

  page('cohorts', () => import('./pages/cohorts/CohortsPage'), [
    page('new', () => import('./pages/cohorts/NewCohortDialog')),
  ]),
  page('cohorts/:cohortId', () => import('./pages/cohorts/CohortPage'), [
    { index: true, loader: () => replace('calendar'), element: null },
    page('activities', () => import('./pages/cohorts/activities/ActivitiesTab')),
    page('apprentices', () => import('./pages/cohorts/apprentices/ApprenticesTab')),
    page('settings', () => import('./pages/cohorts/settings/SettingsTab')),
    page('calendar', () => import('./pages/calendar/CalendarTab')),
  ]),

  page('users', () => import('./pages/users/UsersPage')),
  page('users/:userId', () => import('./pages/users/person/PersonPage')),
  page('users/import', () => import('./pages/imports/roster/RosterImportPage')),
  page('frameworks/import', () => import('./pages/imports/framework/FrameworkImportPage')),

  page('deletion-requests', () => import('./pages/deletion/DeletionRequestsPage')),

  page('templates', () => import('./pages/templates/TemplatesPage')),
  page('templates/starters', () => import('./pages/templates/starters/StartersPage')),
  page('templates/new', () => import('./pages/templates/NewTemplatePage')),
  page('templates/:templateId', () => import('./pages/templates/TemplatePage')),
  page('templates/:templateId/versions/:version?', () => import('./pages/templates/VersionsPage')),

  page('frameworks', () => import('./pages/frameworks/FrameworksPage')),
  page('frameworks/new', () => import('./pages/frameworks/FrameworkPage')),
  page('frameworks/:frameworkId', () => import('./pages/frameworks/FrameworkPage')),

  page('settings', () => import('./pages/settings/SettingsPage')),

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
