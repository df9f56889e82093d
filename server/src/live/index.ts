import {registrationRoutes} from '../events/registrationRoutes';
import {resultRoutes} from '../events/resultRoutes';
import {eventRoutes} from '../events/routes';
import type {Routes} from '../http/types';
import {createHub} from './hub';
import {eraseMarkedPositions} from './removal';
import {replayRoutes} from './replayRoutes';
import {liveRoute} from './routes';

/** These share a hub, which tells those who watch a race of every change to it. */
export const racingRoutes: Routes = async app => {
  const hub = createHub(app);
  app.addHook('onReady', () => eraseMarkedPositions(app.ctx.db));
  app.addHook('onClose', hub.close);
  eventRoutes(app, hub);
  registrationRoutes(app, hub);
  resultRoutes(app, hub);
  replayRoutes(app, hub);
  await liveRoute(app, hub);
};
