import {accountRoutes} from './accounts/routes';
import {chartRoutes} from './chart/routes';
import {healthRoutes} from './http/health';
import {webAppRoutes} from './http/webApp';
import {sessionRoutes} from './sessions/routes';

export const resources = [
  healthRoutes,
  webAppRoutes,
  chartRoutes,
  sessionRoutes,
  accountRoutes,
];
