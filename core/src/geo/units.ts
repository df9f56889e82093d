export const METRES_PER_NM = 1852;
export const METRES_PER_MILE = 1609.344;
export const MPS_PER_KN = METRES_PER_NM / 3600;
