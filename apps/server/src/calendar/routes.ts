import type { Api } from '../http/api';
import type { Services } from '../services';
import { feedRoutes } from './feed/routes';
import { highlightRoutes } from './highlightRoutes';
import { calendarImportRoutes } from './ics/routes';
import { plannerRoutes } from './plannerRoutes';

export function calendarRoutes(api: Api, services: Services): void {
  highlightRoutes(api, services);
  plannerRoutes(api, services);
  calendarImportRoutes(api, services);
  feedRoutes(api, services);
}
