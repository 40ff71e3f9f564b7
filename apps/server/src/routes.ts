import { authRoutes } from './auth/routes';
import { calendarRoutes } from './calendar/routes';
import { cohortRoutes } from './cohorts/routes';
import { deletionRoutes } from './deletion/routes';
import { distributionRoutes } from './distributions/routes';
import { enrollmentRoutes } from './enrollments/routes';
import { fileRoutes } from './files/routes';
import { frameworkRoutes } from './frameworks/routes';
import type { Api } from './http/api';
import { healthRoutes } from './http/health';
import { liveRoutes } from './live/routes';
import { monitoringRoutes } from './monitoring/routes';
import { organizationRoutes } from './organizations/routes';
import { recordRoutes } from './records/routes';
import type { Services } from './services';
import { supportRoutes } from './support/routes';
import { syncRoutes } from './sync/routes';
import { templateRoutes } from './templates/routes';
import { userRoutes } from './users/routes';

export function registerRoutes(api: Api, services: Services): void {
  authRoutes(api, services);
  calendarRoutes(api, services);
  cohortRoutes(api, services);
  deletionRoutes(api, services);
  distributionRoutes(api, services);
  enrollmentRoutes(api, services);
  fileRoutes(api, services);
  frameworkRoutes(api, services);
  healthRoutes(api, services);
  liveRoutes(api, services);
  monitoringRoutes(api, services);
  organizationRoutes(api, services);
  recordRoutes(api, services);
  supportRoutes(api, services);
  syncRoutes(api, services);
  templateRoutes(api, services);
  userRoutes(api, services);
}
