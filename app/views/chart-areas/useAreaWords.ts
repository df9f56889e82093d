import {distanceM, METRES_PER_NM, wrap180} from '@sailtrack/core/geo';
import type {Bounds} from '@sailtrack/core/track';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {messages} from './messages';

const middleOf = ({west, south, east, north}: Bounds) => ({
  lat: (south + north) / 2,
  lon: wrap180((west + east) / 2),
});

const degreesAndMinutes = (deg: number) => {
  const minutes = Math.round(Math.abs(deg) * 60);
  return [Math.floor(minutes / 60), String(minutes % 60).padStart(2, '0')];
};

export const useAreaWords = () => {
  const text = useText();
  const format = useFormat();
  return {
    /** The chart knows no place names, so an area goes by its middle. */
    name: (bounds: Bounds) => {
      const {lat, lon} = middleOf(bounds);
      const [latDeg, latMin] = degreesAndMinutes(lat);
      const [lonDeg, lonMin] = degreesAndMinutes(lon);
      const sides = {north: lat >= 0, east: lon >= 0};
      return text(messages.position, {
        latDeg,
        latMin,
        lonDeg,
        lonMin,
        ...sides,
      });
    },
    extent: (bounds: Bounds) => {
      const {lat, lon} = middleOf(bounds);
      const widthM = distanceM(
        {lat, lon: bounds.west},
        {lat, lon: bounds.east},
      );
      const heightM = distanceM(
        {lat: bounds.south, lon},
        {lat: bounds.north, lon},
      );
      return text(messages.extent, {
        width: format.distanceValue(widthM / METRES_PER_NM),
        height: format.distance(heightM / METRES_PER_NM),
      });
    },
    size: (bytes: number) =>
      bytes < 1e6
        ? text(messages.kilobytes, {
            size: format.number(Math.ceil(bytes / 1e3)),
          })
        : text(messages.megabytes, {size: format.number(bytes / 1e6, 1)}),
  };
};
