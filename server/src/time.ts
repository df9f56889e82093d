export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Now, or so long from now, as the database stores a time: ISO 8601 in UTC. */
export const isoNow = (aheadMs = 0) =>
  new Date(Date.now() + aheadMs).toISOString();
