export const METRES_PER_NM = 1852;
export const MPS_PER_KN = METRES_PER_NM / 3600;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
