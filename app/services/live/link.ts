import type {ClientMessage, ServerMessage} from '@sailtrack/core/api/live';
import {SECOND_MS} from '@sailtrack/core/time';
import {type Account, sessionToken} from '../../client';
import {parseJson} from '../../helpers/json';

const FIRST_RETRY_MS = SECOND_MS;
const LONGEST_RETRY_MS = 20 * SECOND_MS;

/** The server answers each position and repeats the fleet, and a dead connection says nothing. */
const SILENCE_MS = 25 * SECOND_MS;

interface LinkOptions {
  account: Account;
  eventId: string;
  sendingFor?: string;
  onMessage: (message: ServerMessage) => void;
  onDrop: () => void;
}

/**
 * A socket to one race that mends itself. It sets no timers, which a locked phone freezes: its
 * owner calls `tend` every second or so, from a clock or from the GPS.
 */
export const createLink = ({
  account,
  eventId,
  sendingFor,
  onMessage,
  onDrop,
}: LinkOptions) => {
  let attempt: {socket?: WebSocket; isJoined?: boolean} | null = null;
  let heardAt = 0;
  let retryAt = 0;
  let retryMs = FIRST_RETRY_MS;
  let rejectedToken: string | undefined;

  const close = () => {
    const socket = attempt?.socket;
    attempt = null;
    socket?.close();
  };

  const drop = () => {
    close();
    // Spread out, so that a whole fleet does not come back in the same instant.
    retryAt = Date.now() + retryMs * (0.5 + Math.random() / 2);
    retryMs = Math.min(LONGEST_RETRY_MS, retryMs * 2);
    onDrop();
  };

  const connect = async () => {
    const own: NonNullable<typeof attempt> = {};
    attempt = own;
    heardAt = Date.now();
    const dropOwn = () => attempt === own && drop();
    const token = await sessionToken(account, rejectedToken).catch(() => null);
    if (!token || attempt !== own) {
      dropOwn();
      return;
    }
    const socket = new WebSocket(
      `${account.serverUrl.replace(/^http/, 'ws')}/live`,
    );
    const join: ClientMessage = {type: 'join', token, eventId, sendingFor};
    own.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify(join));
    socket.onerror = socket.onclose = dropOwn;
    socket.onmessage = ({data}) => {
      const message = parseJson<ServerMessage>(data);
      if (!message || attempt !== own) {
        return;
      }
      heardAt = Date.now();
      if (message.type === 'joined') {
        own.isJoined = true;
        retryMs = FIRST_RETRY_MS;
      } else if (message.type === 'error' && message.code === 'unauthorized') {
        rejectedToken = token;
      }
      onMessage(message);
    };
  };

  return {
    close,
    tend: () => {
      if (attempt && Date.now() - heardAt > SILENCE_MS) {
        drop();
      } else if (!attempt && Date.now() >= retryAt) {
        void connect();
      }
    },
    /** `false` when it was dropped for want of a connection. */
    send: (message: ClientMessage) => {
      const socket = attempt?.isJoined ? attempt.socket : undefined;
      socket?.send(JSON.stringify(message));
      return !!socket;
    },
  };
};
