/** The margin at each side of a screen. */
export const GUTTER = 16;
export const RADIUS = 4;
/** The smallest thing that a wet thumb can hit. */
export const TOUCH_TARGET = 48;
/** On a wide window, content stays in a column of this width. */
export const COLUMN_WIDTH = 720;
