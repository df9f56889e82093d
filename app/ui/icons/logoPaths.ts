/** A mainsail, and a beat to windward where its jib would be. Drawn in a box of 100. */
export const LOGO_SAIL = 'M52 8C72 28 85 52 88 78H52Z';
export const LOGO_HULL = 'M12 85H90L82 94H22Z';
export const LOGO_TRACK = 'M14 75L42 62L24 50L42 38L34 30L42 21';
export const LOGO_TRACK_WIDTH = 6;
