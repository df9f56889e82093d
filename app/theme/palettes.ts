export interface Palette {
  background: string;
  /** Grouped content on the background: figures, notes, chips. */
  surface: string;
  pressed: string;
  divider: string;
  /** The edge of a field or a control. */
  outline: string;
  text: string;
  textMuted: string;
  /** Links, icons and the edge of an action. */
  accent: string;
  accentFill: string;
  onAccent: string;
  accentSoft: string;
  danger: string;
  dangerFill: string;
  onDanger: string;
  warningSurface: string;
  onWarning: string;
  success: string;
  bar: string;
  onBar: string;
  onBarMuted: string;
  /** Translucent, for a title strip or a chip laid over a picture. */
  strip: string;
  onStrip: string;
  scrim: string;
  port: string;
  starboard: string;
  wind: string;
  /** The boat that another is compared with. That one has the accent. */
  rival: string;
  /** A mark of the course, as on the chart. */
  mark: string;
  onMark: string;
  /** From slowest to fastest. */
  speedScale: readonly string[];
}

export const dayPalette: Palette = {
  background: '#FFFFFF',
  surface: '#F1F4F7',
  pressed: '#E1E7ED',
  divider: '#DCE2E8',
  outline: '#76828F',
  text: '#0B1218',
  textMuted: '#505C69',
  accent: '#0A54C9',
  accentFill: '#0A54C9',
  onAccent: '#FFFFFF',
  accentSoft: '#E6EFFD',
  danger: '#BF1A22',
  dangerFill: '#BF1A22',
  onDanger: '#FFFFFF',
  warningSurface: '#FFEDB8',
  onWarning: '#473300',
  success: '#08733C',
  bar: '#000000',
  onBar: '#FFFFFF',
  onBarMuted: '#98A3AE',
  strip: '#03101FD9',
  onStrip: '#FFFFFF',
  scrim: '#00000099',
  port: '#C91F2B',
  starboard: '#08783F',
  wind: '#5B3FB5',
  rival: '#D01A6B',
  mark: '#FF8A1F',
  onMark: '#0B1218',
  speedScale: ['#27237E', '#6A22A5', '#AE2891', '#E04A55', '#F58414'],
};

/** By day, inside a black instrument panel. */
export const bezelPalette: Palette = {
  ...dayPalette,
  background: '#000000',
  surface: '#1A222B',
  pressed: '#2A3541',
  divider: '#2A3541',
  text: '#FFFFFF',
  textMuted: '#A3AEB9',
  accent: '#62B0FF',
  accentSoft: '#0C2442',
  port: '#FF6B73',
  starboard: '#3DDC84',
  wind: '#B9A5FF',
  rival: '#FF7AB3',
};

// No green or blue at all, to spare night vision. Red on black reaches a contrast
// of 4.5 only near full strength, so text is bright and every fill is dark.
export const nightPalette: Palette = {
  background: '#000000',
  surface: '#140000',
  pressed: '#2A0000',
  divider: '#450000',
  outline: '#B80000',
  text: '#FF0000',
  textMuted: '#F40000',
  accent: '#FF0000',
  accentFill: '#300000',
  onAccent: '#FF0000',
  accentSoft: '#1C0000',
  danger: '#FF0000',
  dangerFill: '#300000',
  onDanger: '#FF0000',
  warningSurface: '#260000',
  onWarning: '#FF0000',
  success: '#FF0000',
  bar: '#000000',
  onBar: '#FF0000',
  onBarMuted: '#EC0000',
  strip: '#000000D9',
  onStrip: '#FF0000',
  scrim: '#000000CC',
  port: '#F00000',
  starboard: '#FF0000',
  wind: '#F40000',
  rival: '#F00000',
  mark: '#FF0000',
  onMark: '#000000',
  speedScale: ['#700000', '#920000', '#B60000', '#DA0000', '#FF0000'],
};
