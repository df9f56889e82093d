import type {WebSocket} from '@fastify/websocket';
import type {ServerMessage} from '@sailtrack/core/api/live';
import {SECOND_MS} from '@sailtrack/core/time';
import type {ApiError} from '../errors';
import type {SocketSession} from './sessions';

/** A message, written out once for all who get it. */
export interface Frame {
  type: ServerMessage['type'];
  text: string;
  bytes: Buffer;
}

export const frameOf = (message: ServerMessage): Frame => {
  const text = JSON.stringify(message);
  return {type: message.type, text, bytes: Buffer.from(text)};
};

/** Each message holds the whole state, so a viewer this far behind loses nothing by missing some. */
const MAX_BACKLOG_BYTES = 64 * 1024;

/** With nothing new for this long one of these is repeated, so that silence means a dead connection. */
const REPEAT_MS = 10 * SECOND_MS;
const REPEATED: Frame['type'][] = ['fleet', 'boat'];

const POLICY_VIOLATION = 1008;

const isKeepingUp = (socket: WebSocket) =>
  socket.bufferedAmount <= MAX_BACKLOG_BYTES;

export const sendRefusal = (socket: WebSocket, {code, message}: ApiError) => {
  if (isKeepingUp(socket)) {
    socket.send(frameOf({type: 'error', code, message}).text);
  }
};

export const hangUp = (socket: WebSocket, error: ApiError) => {
  sendRefusal(socket, error);
  socket.close(POLICY_VIOLATION, error.code);
};

export interface Watcher extends SocketSession {
  socket: WebSocket;
  sendingFor?: string;
  /** Sends those of the frames that it doesn't have yet. */
  show: (frames: Frame[], now: number) => void;
}

export const createWatcher = (
  socket: WebSocket,
  session: SocketSession,
  sendingFor?: string,
): Watcher => {
  const shown: Partial<Record<Frame['type'], string>> = {};
  let shownAt = 0;
  return {
    ...session,
    socket,
    sendingFor,
    show: (frames, now) => {
      if (!isKeepingUp(socket)) {
        return;
      }
      const isQuiet = now - shownAt >= REPEAT_MS;
      for (const {type, text, bytes} of frames) {
        if (shown[type] !== text || (isQuiet && REPEATED.includes(type))) {
          shown[type] = text;
          shownAt = now;
          socket.send(bytes, {binary: false});
        }
      }
    },
  };
};
