import {SECOND_MS} from '@sailtrack/core/time';
import type {App} from './types';

const GRACE_MS = 10 * SECOND_MS;
const SWEEP_MS = 50;

/** On closing, requests in progress get a while to finish. One that is cut off was never confirmed. */
export const drainOnClose = (app: App) =>
  app.addHook('preClose', async () => {
    const {server} = app;
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    for (const timer of [sweep, deadline]) {
      timer.unref();
      server.once('close', () => clearTimeout(timer));
    }
  });
