import type {Routes} from '../http/types';
import {createHub} from '../live/hub';
import {liveRoute} from '../live/routes';
import {outcomeRoutes} from './outcomeRoutes';
import {registrationRoutes} from './registrationRoutes';
import {eventRoutes} from './routes';

/** These share a hub, which tells those who watch a race of every change to it. */
export const racingRoutes: Routes = async app => {
  const hub = createHub(app);
  app.addHook('onClose', hub.close);
  eventRoutes(app, hub);
  registrationRoutes(app, hub);
  outcomeRoutes(app, hub);
  await liveRoute(app, hub);
};
