import {courseAt, firstIndexFrom, positionAt} from '@sailtrack/core/track';
import {type FC, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {spansDays, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {GUTTER} from '../../theme';
import {
  clampTo,
  type Playhead,
  rangeOf,
  useMomentEvery,
} from '../../ui/charts/playhead';
import {Figure} from '../../ui/Figure';
import {Row} from '../../ui/Layout';
import {messages} from './messages';
import type {Study} from './useStudy';

interface ReadoutProps {
  study: Study;
  playhead: Playhead;
  /** Off where the screen has a clock of its own. */
  showTime?: boolean;
}

const SIZE = 18;
const REDRAW_MS = 100;

const sheet = StyleSheet.create({
  row: {paddingHorizontal: GUTTER},
  figure: {flex: 1},
  clock: {flex: 1.35},
});

/** The instruments, at the playhead. */
export const Readout: FC<ReadoutProps> = ({
  study: {series, analysed},
  playhead,
  showTime = true,
}) => {
  const text = useText();
  const format = useFormat();
  const {points, times} = useMemo(() => {
    const all = series.flat();
    return {points: all, times: all.map(({t}) => t)};
  }, [series]);

  const t = useMomentEvery(playhead, REDRAW_MS);
  const fix = positionAt(analysed.track, t);
  const point =
    fix && points[Math.min(points.length - 1, firstIndexFrom(times, t))];
  // Top speed has to be held for some seconds; one fix's flicker must not seem to beat it, though a tow may.
  const motoring = analysed.motoring.some(
    ({from, to}) => clampTo(rangeOf(from, to), t) === t,
  );
  const sogKn =
    point && Math.min(point.sogKn, motoring ? Infinity : analysed.maxSogKn);
  const vmgKn = point?.vmgKn ?? null;
  const look = {size: SIZE, style: sheet.figure};

  return (
    <Row gap={6} style={sheet.row}>
      {showTime && (
        <Figure
          {...look}
          style={sheet.clock}
          label={
            spansDays(analysed.startedAt, analysed.endedAt)
              ? format.day(t)
              : text(messages.clock)
          }
          value={format.timeWithSeconds(t)}
        />
      )}
      <Figure
        {...look}
        label={text(messages.sog)}
        value={format.speedValue(sogKn)}
        unit={format.speedUnit}
      />
      <Figure
        {...look}
        label={text(messages.vmg)}
        value={format.speedValue(vmgKn && Math.abs(vmgKn))}
        unit={format.speedUnit}
      />
      <Figure
        {...look}
        label={text(messages.cog)}
        value={format.direction(
          fix && sogKn ? courseAt(analysed.track, fix) : null,
        )}
      />
    </Row>
  );
};
