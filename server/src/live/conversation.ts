import type {WebSocket} from '@fastify/websocket';
import {clientMessageSchema, type Position} from '@sailtrack/core/api/live';
import {SECOND_MS} from '@sailtrack/core/time';
import {ApiError} from '../errors';
import {requireEventRow} from '../events/queries';
import {toApiError} from '../http/errorHandler';
import {createLimit} from '../http/rateLimit';
import type {App} from '../http/types';
import {sessionForToken} from '../sessions/tokens';
import type {Hub} from './hub';
import {storePositions} from './positions';
import {sessionEnded, type SocketSession} from './sessions';
import {createWatcher, frameOf, hangUp, sendRefusal} from './watcher';

const JOIN_WITHIN_MS = 10 * SECOND_MS;

const SOCKETS_A_USER = 200;

/** A boat sends 12. This many lets one account play in a whole fleet's recorded race. */
const MESSAGES_A_MINUTE_PER_USER = 60_000;

export const createSocketLimits = () => ({
  sockets: createLimit(
    {points: SOCKETS_A_USER, duration: 0},
    `An account can have ${SOCKETS_A_USER} sockets open.`,
  ),
  messages: createLimit(
    {points: MESSAGES_A_MINUTE_PER_USER, duration: 60},
    'Too many messages. Try again in a minute.',
  ),
});

const invalid = (message: string) => new ApiError('invalid_request', message);
const joinFirst = () =>
  new ApiError('unauthorized', 'Send a join message first.');

const readMessage = (text: string) => {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return invalid('A message must be JSON.');
  }
  const {data, error} = clientMessageSchema.safeParse(json);
  return error
    ? invalid(`${error.issues[0].path.join('.')}: ${error.issues[0].message}`)
    : data;
};

/** Answers one socket. Returns the handler for its messages, which must get them in order. */
export const converse = (
  {ctx: {db}, log}: App,
  hub: Hub,
  limits: ReturnType<typeof createSocketLimits> | null,
  socket: WebSocket,
) => {
  let joined: (SocketSession & {eventId: string}) | undefined;
  const patience = setTimeout(
    () => hangUp(socket, joinFirst()),
    JOIN_WITHIN_MS,
  );
  socket.once('close', () => clearTimeout(patience));

  const refuse = (failure: unknown) => {
    const error = toApiError(failure as Error);
    if (error.code === 'internal_error') {
      log.error({err: failure}, error.code);
    }
    const isFinal =
      !joined || error.code === 'unauthorized' || error.code === 'rate_limited';
    (isFinal ? hangUp : sendRefusal)(socket, error);
  };

  const join = async (text: string) => {
    const message = readMessage(text);
    if (message instanceof ApiError || message.type !== 'join') {
      throw message instanceof ApiError ? message : joinFirst();
    }
    const {token, eventId, sendingFor} = message;
    const session = await sessionForToken(db, token);
    if (!session) {
      throw sessionEnded();
    }
    const signedIn = {userId: session.userId, sessionId: session.id};
    await requireEventRow(db, eventId);
    if (socket.readyState === socket.OPEN) {
      socket.once('close', () => limits?.sockets.giveBack(session.userId));
      await limits?.sockets.take(session.userId);
      clearTimeout(patience);
      socket.send(frameOf({type: 'joined'}).text);
      socket.once(
        'close',
        hub.watch(eventId, createWatcher(socket, signedIn, sendingFor)),
      );
    }
    joined = {...signedIn, eventId};
  };

  const takePositions = async (
    sender: SocketSession & {eventId: string},
    texts: string[],
  ) => {
    await limits?.messages.take(sender.userId, texts.length);
    const byBoat = new Map<string, Position[]>();
    for (const message of texts.map(readMessage)) {
      if (message instanceof ApiError) {
        refuse(message);
      } else if (
        message.type !== 'position' ||
        message.eventId !== sender.eventId
      ) {
        refuse(
          invalid(
            'A socket joins once, and then sends positions for that event.',
          ),
        );
      } else {
        const positions = byBoat.get(message.boatId) ?? [];
        positions.push(message);
        byBoat.set(message.boatId, positions);
      }
    }
    for (const positions of byBoat.values()) {
      if (await storePositions(db, sender, positions).catch(refuse)) {
        refuse(invalid('t: more than a day in the future'));
      }
    }
    if (byBoat.size > 0) {
      await hub.announce(sender.eventId);
    }
  };

  return async (texts: string[]) => {
    try {
      const rest = joined ? texts : texts.slice(1);
      if (!joined) {
        await join(texts[0]);
      }
      if (joined && rest.length > 0) {
        await takePositions(joined, rest);
      }
    } catch (error) {
      refuse(error);
    }
  };
};
