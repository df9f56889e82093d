import {setImmediate} from 'node:timers/promises';
import websocket, {type WebSocket} from '@fastify/websocket';
import {SECOND_MS} from '@sailtrack/core/time';
import type {App} from '../http/types';
import {converse} from './conversation';
import type {Hub} from './hub';
import {createQuota} from './quota';

const MAX_MESSAGE_BYTES = 4096;
const MESSAGES_A_TURN = 500;
const PING_EVERY_MS = 30 * SECOND_MS;

/** Hands messages over in order, several at a time. A sender that gets far ahead is made to wait. */
const readInTurns = (
  socket: WebSocket,
  handle: (texts: string[]) => Promise<void>,
) => {
  const waiting: string[] = [];
  let isReading = false;
  socket.on('message', async data => {
    if (waiting.push(data.toString()) > MESSAGES_A_TURN) {
      socket.pause();
    }
    if (isReading) {
      return;
    }
    isReading = true;
    while (waiting.length > 0) {
      await setImmediate();
      await handle(waiting.splice(0, MESSAGES_A_TURN));
    }
    isReading = false;
    socket.resume();
  });
};

/** A phone that sails out of range says no goodbye. */
const dropWhenDead = (socket: WebSocket) => {
  let hasAnswered = true;
  const timer = setInterval(() => {
    if (hasAnswered) {
      hasAnswered = false;
      socket.ping();
    } else {
      socket.terminate();
    }
  }, PING_EVERY_MS);
  socket.on('pong', () => (hasAnswered = true));
  socket.once('close', () => clearInterval(timer));
};

export const liveRoute = async (app: App, hub: Hub) => {
  const quota = createQuota(app.ctx.config.rateLimit);
  await app.register(websocket, {
    options: {maxPayload: MAX_MESSAGE_BYTES},
    // These are the client's faults, such as a message that is too long, and `ws` closes by itself.
    errorHandler: (error, _socket, request) =>
      request.log.debug({err: error}, 'socket'),
    // Clients reconnect, and waiting for a dead one to say goodbye would hold up a restart.
    preClose: done => {
      app.websocketServer.clients.forEach(socket => socket.terminate());
      app.websocketServer.close(() => done());
    },
  });

  // The token comes in the first message: a browser cannot set a socket's headers.
  app.get('/live', {websocket: true, config: {public: true}}, socket => {
    dropWhenDead(socket);
    readInTurns(socket, converse(app, hub, quota, socket));
  });
};
