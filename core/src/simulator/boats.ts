/** How a kind of boat sails in a moderate breeze. Angles are to the true wind. */
export interface BoatModel {
  beatDeg: number;
  runDeg: number;
  beatKn: number;
  reachKn: number;
  runKn: number;
  turnDegPerS: number;
  /** The share of its speed that a tack costs. */
  tackDip: number;
  gybeDip: number;
  /** The time in which it makes up two thirds of any missing speed. */
  accelerationS: number;
}

// prettier-ignore
export const BOATS = {
  cruiser:  {beatDeg: 52, runDeg: 155, beatKn: 4.5, reachKn: 6.2, runKn: 5,   turnDegPerS: 8,  tackDip: 0.5,  gybeDip: 0.1,  accelerationS: 12},
  keelboat: {beatDeg: 42, runDeg: 145, beatKn: 6,   reachKn: 7.8, runKn: 7,   turnDegPerS: 12, tackDip: 0.4,  gybeDip: 0.15, accelerationS: 9},
  dinghy:   {beatDeg: 45, runDeg: 150, beatKn: 4.2, reachKn: 7,   runKn: 5,   turnDegPerS: 25, tackDip: 0.4,  gybeDip: 0.15, accelerationS: 4},
  skiff:    {beatDeg: 47, runDeg: 142, beatKn: 10,  reachKn: 16,  runKn: 15,  turnDegPerS: 20, tackDip: 0.6,  gybeDip: 0.3,  accelerationS: 6},
  foiler:   {beatDeg: 50, runDeg: 138, beatKn: 26,  reachKn: 40,  runKn: 35,  turnDegPerS: 18, tackDip: 0.35, gybeDip: 0.2,  accelerationS: 6},
  kite:     {beatDeg: 43, runDeg: 145, beatKn: 20,  reachKn: 33,  runKn: 30,  turnDegPerS: 30, tackDip: 0.25, gybeDip: 0.3,  accelerationS: 3},
  wing:     {beatDeg: 55, runDeg: 135, beatKn: 10,  reachKn: 13,  runKn: 13.5, turnDegPerS: 28, tackDip: 0.7, gybeDip: 0.2,  accelerationS: 4},
} satisfies Record<string, BoatModel>;

export type BoatKind = keyof typeof BOATS;
export const BOAT_KINDS = Object.keys(BOATS) as BoatKind[];

const IN_IRONS_DEG = 20;
const FASTEST_DEG = 100;
const DEAD_RUN_SHARE = 0.75;

/** The boat's polar: its steady speed at an angle to the wind, on either side. */
export const polarKn = (boat: BoatModel, windAngleDeg: number): number => {
  const corners = [
    [0, 0],
    [IN_IRONS_DEG, 0],
    [boat.beatDeg, boat.beatKn],
    [FASTEST_DEG, boat.reachKn],
    [boat.runDeg, boat.runKn],
    [180, boat.runKn * DEAD_RUN_SHARE],
  ];
  const angleDeg = Math.abs(windAngleDeg);
  const next = corners.findIndex(([deg], i) => i > 0 && deg >= angleDeg);
  const [[fromDeg, fromKn], [toDeg, toKn]] = corners.slice(next - 1);
  return fromKn + ((toKn - fromKn) * (angleDeg - fromDeg)) / (toDeg - fromDeg);
};
