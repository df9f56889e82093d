export const METRES_PER_NM = 1852;
export const METRES_PER_MILE = 1609.344;
export const MPS_PER_KN = METRES_PER_NM / 3600;
export {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../time';
