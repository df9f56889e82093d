export * from './wallClock';
export * from './zone';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds as ISO 8601 in UTC, the form in which times are stored and sent. */
export const isoTime = (ms: number): string => new Date(ms).toISOString();

/** Now, or so long from now. */
export const isoNow = (aheadMs = 0): string => isoTime(Date.now() + aheadMs);
