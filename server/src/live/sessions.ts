import type {Db} from '../database';
import {isOneOf} from '../database/isOneOf';
import {ApiError} from '../errors';

/** Someone on a socket. It outlasts their token, but not the session that gave it. */
export interface SocketSession {
  userId: string;
  sessionId: string;
}

export const sessionEnded = () =>
  new ApiError(
    'unauthorized',
    'The token has expired or its session has ended.',
  );

export const openSessionIds = async (db: Db, sockets: SocketSession[]) => {
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where(isOneOf(db, 'id', new Set(sockets.map(({sessionId}) => sessionId))))
    .execute();
  return new Set(sessions.map(({id}) => id));
};
