import type {RaceReplay} from '@sailtrack/core/api/live';
import {layoutBuoys} from '@sailtrack/core/race';
import {MINUTE_MS} from '@sailtrack/core/time';
import {type FC, useMemo} from 'react';
import type {MapMarker} from '../../components/map';
import {useCourseDrawing} from '../../components/race/useCourseDrawing';
import {fleetColor} from '../../components/race/usePlaceRows';
import {Replay} from '../../components/replay/Replay';
import {useChartColors} from '../../theme/chartColors';
import type {Playhead} from '../../ui/charts/playhead';
import {StandingsThen} from './StandingsThen';

interface RaceAgainProps {
  /** At least one boat has a track. */
  replay: RaceReplay;
}

export const RaceAgain: FC<RaceAgainProps> = ({replay}) => {
  const {event} = replay;
  const colors = useChartColors();
  const {lines, markers} = useCourseDrawing(event);
  const {boats, endT} = useMemo(
    () => ({
      boats: replay.boats.map(({boatId, sailNumber, track}, index) => ({
        id: boatId,
        track,
        label: sailNumber,
        color: fleetColor(colors.fleet, index),
      })),
      endT: Math.max(
        ...replay.boats.map(({track}) => track.at(-1)?.t.at(-1) ?? 0),
      ),
    }),
    [replay, colors],
  );
  // Where a mark lay before it was moved. One that never moved is drawn over its ring.
  const formerBuoys = event.earlierLayouts
    .flatMap(layoutBuoys)
    .map((position, i): MapMarker => ({
      id: `${i}`,
      position,
      color: colors.mark,
      shape: 'ring',
      size: 8,
    }));
  const preStartT = Date.parse(event.startsAt) - MINUTE_MS;
  const drawStandings = (playhead: Playhead) => (
    <StandingsThen replay={replay} playhead={playhead} endT={endT} />
  );

  return (
    <Replay
      boats={boats}
      lines={lines}
      markers={[...formerBuoys, ...markers]}
      startT={preStartT < endT ? preStartT : undefined}
      panel={drawStandings}
    />
  );
};
