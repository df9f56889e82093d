import type {RaceEvent} from '@sailtrack/core/api/events';
import type {FleetBoat, LiveStanding} from '@sailtrack/core/api/live';
import {boundsOf, steadyBounds} from '@sailtrack/core/chart';
import {layoutBuoys} from '@sailtrack/core/race';
import {type FC, useEffect, useRef} from 'react';
import {useCourseDrawing} from '../../components/race/useCourseDrawing';
import {fleetColor, indexFleet} from '../../components/race/usePlaceRows';
import {FleetChart, type Following} from '../../components/replay/FleetChart';
import type {ReplayBoat} from '../../components/replay/MovingBoats';
import {useIsVisible} from '../../helpers/visibility';
import {useText} from '../../locale/text';
import {useChartColors} from '../../theme/chartColors';
import {usePlayhead} from '../../ui/charts/playhead';
import {type LiveTrack, nextLiveTracks} from './liveTracks';
import {messages} from './messages';

interface LiveFleetProps extends Following {
  event: RaceEvent;
  boats: FleetBoat[];
  standings: LiveStanding[];
}

/** A boat crosses a few points a second, so this looks smooth and spares the battery. */
const FRAME_MS = 100;

const cameraOn = (event: RaceEvent, boats: FleetBoat[]) => {
  const afloat = boats.flatMap(({lat, lon, noSignal}) =>
    lat === null || lon === null || noSignal ? [] : {lat, lon},
  );
  const bounds = boundsOf([...layoutBuoys(event), ...afloat]);
  return bounds && {bounds: steadyBounds(bounds)};
};

/** A playhead that runs while the screen is in view, whatever the phone's clock does. */
const useRunningPlayhead = () => {
  const playhead = usePlayhead(0);
  const visible = useIsVisible();
  useEffect(() => {
    const tick = () => playhead.set(playhead.get() + FRAME_MS);
    const timer = visible ? setInterval(tick, FRAME_MS) : undefined;
    return () => clearInterval(timer);
  }, [playhead, visible]);
  return playhead;
};

/** The race as a replay whose tracks grow as it plays. */
export const LiveFleet: FC<LiveFleetProps> = ({
  event,
  boats,
  standings,
  ...following
}) => {
  const text = useText();
  const colors = useChartColors();
  const {lines, markers} = useCourseDrawing(event);
  const playhead = useRunningPlayhead();
  const tracks = useRef(new Map<string, LiveTrack>());
  tracks.current = nextLiveTracks(tracks.current, boats, playhead.get());
  const byId = indexFleet(boats);

  // In the order of the standings, so that in a crowd the leaders keep their labels.
  const drawn = standings.flatMap(
    ({boatId, finishedAt, retired}): ReplayBoat | [] => {
      const boat = byId.get(boatId);
      const track = tracks.current.get(boatId)?.track;
      if (!boat || !track) {
        return [];
      }
      const {sailNumber, noSignal} = boat;
      const isMissed = noSignal && !finishedAt && !retired;
      return {
        id: boatId,
        track,
        color: noSignal
          ? colors.noSignal
          : fleetColor(colors.fleet, boat.index),
        label: isMissed ? text(messages.silentBoat, {sailNumber}) : sailNumber,
      };
    },
  );
  return (
    <FleetChart
      name={text(messages.chart)}
      boats={drawn}
      camera={cameraOn(event, boats)}
      {...{playhead, lines, markers}}
      {...following}
    />
  );
};
