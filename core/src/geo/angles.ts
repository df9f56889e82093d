export const RAD_PER_DEG = Math.PI / 180;

export const cosDeg = (deg: number): number => Math.cos(deg * RAD_PER_DEG);

/** To [0, 360). */
export const wrap360 = (deg: number): number => ((deg % 360) + 360) % 360;

/** To [-180, 180), so `wrap180(to - from)` is the shorter turn, positive to the right. */
export const wrap180 = (deg: number): number =>
  deg >= -180 && deg < 180 ? deg : wrap360(deg + 180) - 180;

/** The compass direction of a vector. */
export const directionDeg = (east: number, north: number): number =>
  wrap360(Math.atan2(east, north) / RAD_PER_DEG);

/** Averaged as unit vectors, so that 350° and 10° give 0°, not 180°. */
export const meanDirectionDeg = (degs: readonly number[]): number => {
  let east = 0;
  let north = 0;
  for (const deg of degs) {
    east += Math.sin(deg * RAD_PER_DEG);
    north += Math.cos(deg * RAD_PER_DEG);
  }
  return directionDeg(east, north);
};
