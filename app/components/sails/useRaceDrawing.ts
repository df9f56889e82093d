import type {Race} from '@sailtrack/core/analysis';
import {distanceM, type LatLon} from '@sailtrack/core/geo';
import {useMemo} from 'react';
import {useText} from '../../locale/text';
import {useChartColors} from '../../theme/chartColors';
import type {MapLine, MapMarker} from '../map';
import {raceName} from './raceNames';
import {messages} from './races.messages';

/** Roundings this close, in metres or as a share of the longest leg, are drawn as one buoy. */
const SAME_MARK = {m: 60, share: 0.05};

export const RACE_GLYPHS = {
  mark: {shape: 'dot', size: 15},
  start: {shape: 'triangle', size: 16},
  finish: {shape: 'square', size: 12},
} as const;

const LAPS_NAMED = 3;

const labelOf = (numbers: number[]) =>
  numbers.slice(0, LAPS_NAMED).join(', ') +
  (numbers.length > LAPS_NAMED ? '…' : '');

const buoysOf = ({roundings, legs}: Race) => {
  const withinM = Math.max(
    SAME_MARK.m,
    ...legs.map(leg => SAME_MARK.share * leg.distanceM),
  );
  const buoys: {position: LatLon; numbers: number[]}[] = [];
  roundings.forEach((position, index) => {
    const known = buoys.find(
      buoy => distanceM(buoy.position, position) < withinM,
    );
    if (known) {
      known.numbers.push(index + 1);
    } else {
      buoys.push({position, numbers: [index + 1]});
    }
  });
  return buoys;
};

/** Each race's start, line, marks and finish. Of several races only the starts are labelled. Keep the array the same. */
export const useRaceDrawing = (races: Race[]) => {
  const text = useText();
  const colors = useChartColors();
  return useMemo(() => {
    const alone = races.length === 1;
    const lines = races.flatMap(({line}): MapLine[] =>
      line
        ? [{points: [line.pin, line.boat], color: colors.startLine, width: 2}]
        : [],
    );
    const markers = races.flatMap(({gun, line, finish}, index): MapMarker[] => [
      ...buoysOf(races[index]).map(({position, numbers}) => ({
        ...RACE_GLYPHS.mark,
        ...(!alone && {size: 10}),
        id: `mark ${index} ${numbers}`,
        position,
        color: colors.mark,
        label: alone ? labelOf(numbers) : undefined,
        name: text(messages.mark, {number: numbers.join(', ')}),
      })),
      ...(line ? [line.boat, line.pin] : [gun]).map((position, end) => ({
        ...RACE_GLYPHS.start,
        id: `start ${index} ${end}`,
        position,
        color: colors.startLine,
        label:
          end > 0
            ? undefined
            : alone
              ? text(messages.start)
              : raceName(text, index),
      })),
      {
        ...RACE_GLYPHS.finish,
        id: `finish ${index}`,
        position: finish,
        color: colors.startLine,
        label: alone ? text(messages.finish) : undefined,
        name: text(messages.finish),
      },
    ]);
    return {lines, markers};
  }, [races, text, colors]);
};
