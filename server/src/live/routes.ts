import {Writable} from 'node:stream';
import websocket, {type WebSocket} from '@fastify/websocket';
import {SECOND_MS} from '@sailtrack/core/time';
import type {App} from '../http/types';
import {converse, createSocketLimits} from './conversation';
import type {Hub} from './hub';

const MAX_MESSAGE_BYTES = 4096;
const MAX_WAITING_MESSAGES = 500;
const PING_EVERY_MS = 30 * SECOND_MS;

/** Hands messages over in order, those that have piled up at once. A sender far ahead is made to wait. */
const readInBatches = (
  socket: WebSocket,
  handle: (texts: string[]) => Promise<void>,
) => {
  const inbox = new Writable({
    objectMode: true,
    highWaterMark: MAX_WAITING_MESSAGES,
    // SQLite answers without yielding, and one busy socket must not hold up the rest.
    writev: (batch, done) =>
      handle(batch.map(({chunk}) => `${chunk}`)).then(() => setImmediate(done)),
  }).on('drain', () => socket.resume());
  socket.on('message', data => inbox.write(data) || socket.pause());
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
  const limits = app.ctx.config.rateLimit ? createSocketLimits() : null;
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
    readInBatches(socket, converse(app, hub, limits, socket));
  });
};
