import {SECOND_MS} from '@sailtrack/core/time';
import {sql} from 'kysely';
import pg from 'pg';
import type {Db} from '../database';

const CHANNEL = 'race_changed';
const RECONNECT_MS = 2 * SECOND_MS;

/**
 * Tells the other processes on a PostgreSQL database which race to read again. A notice carries no
 * data, so a lost one only delays its news until the next routine check.
 */
export const openRelay = (
  db: Db,
  connectionString: string,
  onChange: (eventId: string) => void,
) => {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isClosed = false;

  const listen = () => {
    const attempt = new pg.Client({connectionString, keepAlive: true});
    const reconnect = () => {
      if (!isClosed && client === attempt) {
        clearTimeout(retry);
        retry = setTimeout(listen, RECONNECT_MS);
        void attempt.end();
      }
    };
    client = attempt;
    attempt.on('notification', ({payload}) => payload && onChange(payload));
    attempt.on('error', reconnect);
    attempt
      .connect()
      .then(() => attempt.query(`listen ${CHANNEL}`))
      .catch(reconnect);
  };
  listen();

  return {
    notify: (eventId: string) =>
      sql`select pg_notify(${CHANNEL}, ${eventId})`.execute(db),
    close: async () => {
      isClosed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
};
