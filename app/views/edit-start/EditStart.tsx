import type {AnalysedSail, Start} from '@sailtrack/core/analysis';
import {boundsOf} from '@sailtrack/core/chart';
import {
  destination,
  distanceM,
  type LatLon,
  type Line,
} from '@sailtrack/core/geo';
import {isSameStart} from '@sailtrack/core/start';
import {isoTime, MINUTE_MS, SECOND_MS} from '@sailtrack/core/time';
import {trackBounds} from '@sailtrack/core/track';
import {type FC, useMemo, useState, useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import {ChartMap, type MapMarker} from '../../components/map';
import {MovingBoats} from '../../components/replay/MovingBoats';
import {Scrubber} from '../../components/replay/Scrubber';
import {TimeStepper} from '../../components/replay/TimeStepper';
import {AsSailed} from '../../components/sails/AsSailed';
import {useStudy} from '../../components/sails/useStudy';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {GUTTER} from '../../theme';
import {useChartColors} from '../../theme/chartColors';
import {clampTo, usePlayhead} from '../../ui/charts/playhead';
import {Plot} from '../../ui/charts/Plot';
import {Segments} from '../../ui/choosers';
import {PickerBar} from '../../ui/forms/PickerBar';
import {Column} from '../../ui/Layout';
import {Notice} from '../../ui/Notice';
import {messages} from './messages';

interface EditStartProps {
  analysed: AnalysedSail;
  /** Left out for a sail's first start. */
  initial?: Start;
  /** The sail's other starts, whose guns are taken. */
  others: Start[];
  onPick: (start: Start) => void;
}

const ENDS = ['pin', 'boat'] as const;
const MIN_LINE_M = 1;

/** A line, with room to move each end by its length. */
const boundsRound = ({pin, boat}: Line) =>
  boundsOf(
    [pin, boat].flatMap(end =>
      [45, 225].map(deg => destination(end, deg, distanceM(pin, boat))),
    ),
  )!;

const sheet = StyleSheet.create({controls: {paddingHorizontal: GUTTER}});

/** Sets a start afterwards: the gun on the scrubber and, if it is known, the line on the chart. */
export const EditStart: FC<EditStartProps> = ({
  analysed,
  initial,
  others,
  onPick,
}) => {
  const text = useText();
  const {trackHidden, ownBoat, startLine, mark} = useChartColors();
  const study = useStudy(analysed);
  const gun = usePlayhead(
    clampTo(study.range, Date.parse(initial?.gunAt ?? analysed.startedAt)),
  );
  const [{pin, boat}, setEnds] = useState<Partial<Line>>(initial?.line ?? {});
  const [end, setEnd] = useState<keyof Line>('pin');
  const taken = useSyncExternalStore(gun.subscribe, () =>
    others.some(({gunAt}) => isSameStart(gunAt, gun.get())),
  );
  useTopBar(text(messages.title));

  const line = useMemo(
    () =>
      pin && boat && distanceM(pin, boat) >= MIN_LINE_M ? {pin, boat} : null,
    [pin, boat],
  );
  const [camera] = useState(() => ({
    bounds: initial?.line
      ? boundsRound(initial.line)
      : trackBounds(analysed.track)!,
  }));
  const boats = useMemo(
    () => [{id: 'boat', track: analysed.track, color: ownBoat}],
    [analysed, ownBoat],
  );
  const lines = useMemo(
    () => [
      ...study.series.map(points => ({points, color: trackHidden, width: 1})),
      ...(line ? [{points: [line.pin, line.boat], color: startLine}] : []),
    ],
    [study, line, trackHidden, startLine],
  );
  const markers = ENDS.flatMap((id): MapMarker[] => {
    const position = {pin, boat}[id];
    return position
      ? [
          {
            id,
            position,
            color: mark,
            shape: id === 'pin' ? 'triangle' : 'square',
            label: text(messages[id]),
          },
        ]
      : [];
  });

  const place = (position: LatLon) => {
    setEnds({pin, boat, [end]: position});
    setEnd(boat ? end : 'boat');
  };

  return (
    <AsSailed track={analysed.track}>
      <Column grow gap={0}>
        <Notice
          tone={taken ? 'warning' : 'info'}
          text={text(messages[taken ? 'taken' : (`hint.${end}` as const)])}
        />
        <Column grow gap={8}>
          <ChartMap
            camera={camera}
            lines={lines}
            markers={markers}
            onPress={place}>
            <MovingBoats boats={boats} playhead={gun} trailMs={MINUTE_MS} />
          </ChartMap>
          <Scrubber playhead={gun} range={study.range}>
            <Plot {...study.speeds} />
          </Scrubber>
          <Column gap={8} style={sheet.controls}>
            <TimeStepper
              name={text(messages.gun)}
              playhead={gun}
              range={study.range}
              stepMs={SECOND_MS}
            />
            <Segments
              label={text(messages.end)}
              choices={ENDS.map(value => ({
                value,
                label: text(messages[value]),
              }))}
              value={end}
              onChange={setEnd}
            />
          </Column>
          <PickerBar
            disabled={taken || (pin !== undefined && !line)}
            onPick={() =>
              onPick({
                ...initial,
                line: line ?? undefined,
                gunAt: isoTime(gun.get()),
              })
            }
          />
        </Column>
      </Column>
    </AsSailed>
  );
};
