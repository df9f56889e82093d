/** Now, or so long from now, as the database stores a time: ISO 8601 in UTC. */
export const isoNow = (aheadMs = 0) =>
  new Date(Date.now() + aheadMs).toISOString();
