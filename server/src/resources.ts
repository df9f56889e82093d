import {accountRoutes} from './accounts/routes';
import {healthRoutes} from './http/health';
import {webAppRoutes} from './http/webApp';
import {sessionRoutes} from './sessions/routes';

export const resources = [
  healthRoutes,
  webAppRoutes,
  sessionRoutes,
  accountRoutes,
];
