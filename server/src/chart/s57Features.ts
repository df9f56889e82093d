import type {CellLayer} from '@sailtrack/core/chart';
import type {Feature, Geometry} from 'geojson';

/** The S-57 attributes that are drawn, as GDAL names them. */
export interface Attributes {
  /** The object class. */
  OBJL?: number;
  DRVAL1?: number;
  VALDCO?: number;
  DEPTH?: number;
  COLOUR?: string[];
  LITCHR?: number;
  SIGGRP?: string;
  SIGPER?: number;
}

interface Drawn {
  layer: CellLayer;
  depthM?: number;
  colour?: string;
  label?: string;
}

export type CellFeature = Feature<Geometry, Drawn>;

// Codes from the S-57 object catalogue, and the abbreviations that paper charts print for them.
const COLOURS: Record<string, [name: string, letter: string]> = {
  1: ['white', 'W'],
  2: ['black', 'B'],
  3: ['red', 'R'],
  4: ['green', 'G'],
  5: ['blue', 'Bu'],
  6: ['yellow', 'Y'],
  11: ['orange', 'Or'],
};
const RHYTHMS: Record<number, string> = {
  1: 'F',
  2: 'Fl',
  3: 'LFl',
  4: 'Q',
  5: 'VQ',
  6: 'UQ',
  7: 'Iso',
  8: 'Oc',
  12: 'Mo',
  25: 'Q+LFl',
  26: 'VQ+LFl',
  28: 'Al',
};

const lettersOf = ({COLOUR = []}: Attributes) =>
  COLOUR.map(code => COLOURS[code]?.[1] ?? '').join('');

const depthArea = ({DRVAL1}: Attributes): Drawn => ({
  layer: 'depthArea',
  depthM: DRVAL1 ?? 0,
});

/** Rounded towards the shoaler figure, to decimetres under 31 m, as charts do. */
const sounding = ({DEPTH = 0}: Attributes): Drawn => ({
  layer: 'sounding',
  depthM: DEPTH,
  label: String(
    DEPTH < 31 ? Math.floor(DEPTH * 10 + 1e-6) / 10 : Math.floor(DEPTH),
  ),
});

const buoy = (attributes: Attributes): Drawn => ({
  layer: 'buoy',
  colour: COLOURS[attributes.COLOUR?.[0] ?? '']?.[0] ?? 'black',
  label: lettersOf(attributes),
});

/** Such as "Fl(2) G 6s". */
const light = (attributes: Attributes): Drawn => {
  const {LITCHR = 0, SIGGRP = '', SIGPER} = attributes;
  const rhythm = (RHYTHMS[LITCHR] ?? '') + SIGGRP.replace(/\(1?\)/g, '');
  const letters = lettersOf(attributes);
  return {
    layer: 'light',
    label: [rhythm, letters !== 'W' && letters, SIGPER && `${SIGPER}s`]
      .filter(Boolean)
      .join(' '),
  };
};

/** Cardinal, isolated danger, lateral, safe water and special: beacons, then buoys. */
const BUOYS_AND_BEACONS = [5, 6, 7, 8, 9, 14, 16, 17, 18, 19];

const CLASSES: Partial<Record<number, (attributes: Attributes) => Drawn>> = {
  30: () => ({layer: 'surveyedCoast'}), // COALNE
  42: depthArea, // DEPARE
  43: ({VALDCO}) => ({layer: 'contour', depthM: VALDCO ?? 0}), // DEPCNT
  46: depthArea, // DRGARE, a dredged area
  71: () => ({layer: 'surveyedLand'}), // LNDARE
  75: light, // LIGHTS
  122: () => ({layer: 'surveyedCoast'}), // SLCONS, a quay or pier
  129: sounding, // SOUNDG
  ...Object.fromEntries(BUOYS_AND_BEACONS.map(code => [code, buoy])),
};

/** Nothing for the classes that the chart does not draw. */
export const drawnFeatures = ({
  geometry,
  properties,
}: Feature<Geometry | null, Attributes>): CellFeature[] => {
  const draw = CLASSES[properties.OBJL ?? 0];
  return draw && geometry
    ? [{type: 'Feature', geometry, properties: draw(properties)}]
    : [];
};
