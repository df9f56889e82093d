import {dayPalette, nightPalette} from './palettes';

/** The colours of a share image. They are the same by day and night, since the image leaves the app. */
export interface Ink {
  text: string;
  muted: string;
  track: string;
  /** With none, the image is transparent. */
  ground?: string;
  /** Rules, grids and panels. */
  detail: string;
  /** An edge that keeps text readable on any photo. */
  halo?: string;
}

const overPhoto: Ink = {
  text: '#FFFFFF',
  muted: '#FFFFFF',
  track: '#FFFFFF',
  detail: '#000000',
  halo: '#00000040',
};

export const INKS = {
  chart: {
    ground: '#E2F1F9',
    text: '#0B1218',
    muted: '#505C69',
    track: '#D01A6B',
    detail: '#A9CBE0',
  },
  night: {
    ground: nightPalette.background,
    text: nightPalette.text,
    muted: '#C80000',
    track: nightPalette.text,
    detail: '#300000',
  },
  compass: {
    ground: '#0B2239',
    text: '#F6EEDC',
    muted: '#C9A85C',
    track: '#FFFFFF',
    detail: '#C9A85C',
  },
  logbook: {
    ground: '#F7EFDC',
    text: '#23305E',
    muted: '#7A6A4C',
    track: '#A62B24',
    detail: '#CDBF9F',
  },
  photo: {...overPhoto, ground: '#2A3B4A'},
  sunset: {
    ground: '#1D1B4B',
    text: '#FFFFFF',
    muted: '#FFC9A3',
    track: '#FFFFFF',
    detail: '#FFD166',
  },
  blueprint: {
    ground: '#0F4C9E',
    text: '#FFFFFF',
    muted: '#BBD6FA',
    track: '#FFFFFF',
    detail: '#4D82C6',
  },
  signals: {
    ground: '#FFFFFF',
    text: '#0B1218',
    muted: '#505C69',
    track: '#0A3FA8',
    detail: '#0B1218',
  },
  instrument: {
    ground: '#16191C',
    text: '#12200F',
    muted: '#37492F',
    track: '#12200F',
    detail: '#BCCFA4',
  },
  postcard: {
    ground: '#FFFDF7',
    text: '#17324D',
    muted: '#5E6F80',
    track: '#D5212E',
    detail: '#17324D',
  },
  white: overPhoto,
  black: {
    text: '#0B1218',
    muted: '#0B1218',
    track: '#0B1218',
    detail: '#0B1218',
    halo: '#FFFFFF55',
  },
  orange: {...overPhoto, track: '#FF6A13'},
  yellow: {...overPhoto, track: '#FFD60A', muted: '#FFD60A'},
  neon: {...overPhoto, track: '#22F0E0', muted: '#22F0E0'},
  label: {
    text: '#0B1218',
    muted: '#505C69',
    track: dayPalette.accent,
    detail: '#FFFFFF',
  },
} satisfies Record<string, Ink>;

export const SUNSET_SKY = ['#3B2470', '#C8466B', '#FF8A4C'];
export const SIGNAL_COLORS = {
  red: '#D5212E',
  yellow: '#FFC800',
  blue: '#0A3FA8',
  white: '#FFFFFF',
};
/** Brighter than the app's, to stand on a photo. */
export const SIDE_INKS = {port: '#FF4B55', starboard: '#2FDB7C'};
export const SPEED_INKS = [
  '#3AA0FF',
  '#2FDBC8',
  '#B8EE3C',
  '#FFC21A',
  '#FF5230',
];
/** Behind a transparent image in the gallery. Mid-grey shows white and black ink alike. */
export const CHEQUER = ['#7C8894', '#717D89'];
