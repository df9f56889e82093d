import geomagnetism from 'geomagnetism';
import type {LatLon} from '../../geo';
import {clamp} from '../../maths';

/** The years that the library's models cover. Variation drifts by about a degree in ten years. */
const FIRST_MS = Date.UTC(2015, 0);
const LAST_MS = Date.UTC(2029, 10);

/** What to add to a magnetic direction to make it true, by the World Magnetic Model. */
export const variationDeg = ({lat, lon}: LatLon, t: number): number =>
  geomagnetism.model(new Date(clamp(t, FIRST_MS, LAST_MS))).point([lat, lon])
    .decl;
