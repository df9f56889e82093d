import {useTheme} from './theme';

/** All that a drawing of the coastline needs. */
export interface CoastColors {
  water: string;
  /** A tint along the coast. It is ornament, and says nothing of depth. */
  shore: string;
  land: string;
  coast: string;
}

export interface ChartColors extends CoastColors {
  /** Where there is no chart. */
  blank: string;
  grid: string;
  depths: {drying: string; under2M: string; under5M: string; under9M: string};
  contour: string;
  sounding: string;
  light: string;
  buoys: {red: string; green: string; yellow: string};
  label: string;
  /** Sets lines, markers and labels off from the chart. */
  halo: string;
  /** Translucent, behind small print. */
  plate: string;
  track: string;
  /** The part of a track that others don't see. */
  trackHidden: string;
  /** The rest of a sail, behind the part that is being read. */
  trackBehind: string;
  /** Under the stretch that a sentence speaks of. */
  highlight: string;
  ownBoat: string;
  mark: string;
  startLine: string;
  zone: string;
  noSignal: string;
  fleet: readonly string[];
}

// A paper chart's buff and blue, pale enough for black ink and a track to stand out in the sun.
export const dayChartColors: ChartColors = {
  water: '#E2F1F9',
  shore: '#BFE0F2',
  land: '#F6E9C3',
  coast: '#17242E',
  blank: '#F1F2F3',
  grid: '#D3D8DC',
  depths: {
    drying: '#BCCF9E',
    under2M: '#94C9EC',
    under5M: '#B0D8F2',
    under9M: '#CBE6F6',
  },
  contour: '#6F9DBA',
  sounding: '#38566B',
  light: '#A3128A',
  buoys: {red: '#D5212E', green: '#0B8A47', yellow: '#F5C400'},
  label: '#0B1218',
  halo: '#FFFFFF',
  plate: '#FFFFFFB3',
  track: '#D01A6B',
  trackHidden: '#66727E',
  trackBehind: '#9FB6C6',
  highlight: '#FFD83D',
  ownBoat: '#0A54C9',
  mark: '#E86400',
  startLine: '#0B1218',
  zone: '#5B3FB5',
  noSignal: '#8A949E',
  fleet: [
    '#0A54C9',
    '#D01A6B',
    '#08783F',
    '#D45D00',
    '#6A22A5',
    '#00798C',
    '#8A5A00',
    '#C91F2B',
    '#27237E',
    '#5C7500',
  ],
};

export const nightChartColors: ChartColors = {
  water: '#000000',
  shore: '#140000',
  land: '#260000',
  coast: '#B40000',
  blank: '#000000',
  grid: '#340000',
  depths: {
    drying: '#380000',
    under2M: '#1C0000',
    under5M: '#130000',
    under9M: '#0A0000',
  },
  contour: '#560000',
  sounding: '#D00000',
  light: '#F00000',
  buoys: {red: '#FF0000', green: '#600000', yellow: '#A00000'},
  label: '#FF0000',
  halo: '#000000',
  plate: '#000000CC',
  track: '#FF0000',
  trackHidden: '#900000',
  trackBehind: '#580000',
  highlight: '#640000',
  ownBoat: '#FF0000',
  mark: '#E00000',
  startLine: '#FF0000',
  zone: '#D00000',
  noSignal: '#780000',
  fleet: ['#FF0000', '#D80000', '#B80000'],
};

export const useChartColors = (): ChartColors =>
  useTheme().name === 'night' ? nightChartColors : dayChartColors;
