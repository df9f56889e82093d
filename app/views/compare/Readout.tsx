import type {FleetBoat} from '@sailtrack/core/fleet';
import {SECOND_MS} from '@sailtrack/core/time';
import {firstIndexFrom, positionAt} from '@sailtrack/core/track';
import truncate from 'lodash/truncate';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {messages as replayMessages} from '../../components/replay/messages';
import {UNKNOWN, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {type Playhead, useMomentEvery} from '../../ui/charts/playhead';
import {Figure} from '../../ui/Figure';
import {Row} from '../../ui/Layout';
import type {Gap} from './GapPlot';
import {messages} from './messages';
import type {Scene} from './scene';

interface ReadoutProps {
  scene: Scene;
  gaps?: Gap[];
  playhead: Playhead;
}

const REFRESH_MS = 100;
const SIZE = 18;
const NAME_LENGTH = 7;

const sheet = StyleSheet.create({figure: {flex: 1}});

/** `null` before the gun. Past the end of the series, the gap there stands. */
const gapAt = (gaps: Gap[], t: number) => {
  const after = gaps.findIndex(gap => gap.t > t);
  if (after <= 0) {
    return after === 0 ? null : gaps.at(-1)!.gapS;
  }
  const [a, b] = gaps.slice(after - 1);
  return a.gapS + ((b.gapS - a.gapS) * (t - a.t)) / (b.t - a.t);
};

const speedAt = ({sail: {track, timeline}}: FleetBoat, t: number) =>
  positionAt(track, t) &&
  (timeline.sogKn[firstIndexFrom(timeline.t, t)] ?? null);

export const Readout: FC<ReadoutProps> = ({scene, gaps, playhead}) => {
  const text = useText();
  const format = useFormat();
  const t = useMomentEvery(playhead, REFRESH_MS);
  const {duel, pair} = scene;
  const figure = {size: SIZE, style: sheet.figure};

  if (!duel || !gaps) {
    return (
      <Row grow gap={8}>
        <Figure
          label={text(replayMessages.time)}
          value={format.timeWithSeconds(t)}
          size={SIZE}
        />
        {[pair?.boat, pair?.rival].map(
          (boat, index) =>
            boat && (
              <Figure
                key={boat.id}
                label={truncate(boat.name, {
                  length: NAME_LENGTH,
                  omission: '…',
                })}
                unit={format.speedUnit}
                value={format.speedValue(speedAt(boat, t))}
                color={index === 0 ? 'accent' : 'rival'}
                {...figure}
              />
            ),
        )}
      </Row>
    );
  }

  const sinceGunS = (t - duel.race.gunT) / SECOND_MS;
  const exactS = gapAt(gaps, t);
  const gapS = Math.round(exactS ?? 0);
  const side = gapS === 0 ? 'gap' : gapS > 0 ? 'behind' : 'ahead';
  return (
    <Row grow gap={8}>
      <Figure
        label={text(sinceGunS < 0 ? messages.toGun : messages.raceTime)}
        value={format.clock(sinceGunS)}
        {...figure}
      />
      <Figure
        label={text(messages[side])}
        value={exactS === null ? UNKNOWN : format.seconds(Math.abs(gapS))}
        color={gapS === 0 ? undefined : gapS > 0 ? 'rival' : 'accent'}
        {...figure}
      />
    </Row>
  );
};
