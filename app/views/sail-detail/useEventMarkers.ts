import type {AnalysedSail, Moment} from '@sailtrack/core/analysis';
import {useMemo} from 'react';
import type {MapMarker} from '../../components/map';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {type Palette, useTheme} from '../../theme';
import {
  isWithin,
  type Playhead,
  type TimeRange,
} from '../../ui/charts/playhead';
import {messages} from './messages';

/** More would hide the track. The lists still lead to each one, and a shorter stretch shows them again. */
const MAX_MARKERS = 150;

export const eventGlyphs = ({text, wind}: Palette) =>
  ({
    tack: {shape: 'ring', size: 5, color: text},
    gybe: {shape: 'dot', size: 8, color: text},
    shift: {shape: 'diamond', size: 13, color: wind},
  }) as const;

/** Each tack, gybe and wind shift within the ranges. */
export const useEventMarkers = (
  {manoeuvres, shifts}: AnalysedSail,
  ranges: TimeRange[],
  playhead: Playhead,
): MapMarker[] => {
  const text = useText();
  const format = useFormat();
  const {colors} = useTheme();

  return useMemo(() => {
    const marker = ({t, lat, lon}: Moment, name: string) => ({
      id: `${name} ${t}`,
      name: `${name}, ${format.time(t)}`,
      position: {lat, lon},
      onPress: () => playhead.set(t),
    });
    const glyphs = eventGlyphs(colors);
    const markers = [
      ...manoeuvres
        .filter(({kind, t}) => kind !== 'turn' && isWithin(ranges, t))
        .map((manoeuvre): MapMarker => ({
          ...marker(manoeuvre, text(messages[manoeuvre.kind])),
          ...glyphs[manoeuvre.kind === 'gybe' ? 'gybe' : 'tack'],
        })),
      ...shifts
        .filter(({t}) => isWithin(ranges, t))
        .map((shift): MapMarker => ({
          ...marker(shift, text(messages[shift.effect])),
          ...glyphs.shift,
        })),
    ];
    return markers.length > MAX_MARKERS ? [] : markers;
  }, [manoeuvres, shifts, ranges, playhead, text, format, colors]);
};
