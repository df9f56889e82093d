import type {FleetBoat, LiveStanding} from '@sailtrack/core/api/live';
import {type FC, useRef} from 'react';
import {type MapMarker, MarkerGlyphs} from '../../components/map';
import {fleetColor, indexFleet} from '../../components/race/usePlaceRows';
import {useNow} from '../../helpers/useNow';
import {useText} from '../../locale/text';
import {useChartColors} from '../../theme/chartColors';
import {type Glide, nextGlides, positionOn} from './glide';
import {messages} from './messages';

interface GlidingBoatsProps {
  boats: FleetBoat[];
  standings: LiveStanding[];
}

/** A boat crosses a few points a second, so this looks smooth and spares the battery. */
const FRAME_MS = 100;

export const GlidingBoats: FC<GlidingBoatsProps> = ({boats, standings}) => {
  const text = useText();
  const colors = useChartColors();
  const now = useNow(FRAME_MS);
  const glides = useRef(new Map<string, Glide>());
  glides.current = nextGlides(glides.current, boats, now);
  const byId = indexFleet(boats);

  // In the order of the standings, so that in a crowd the leaders keep their labels.
  const markers = standings.flatMap(
    ({boatId, finishedAt, retired}): MapMarker | [] => {
      const boat = byId.get(boatId);
      const glide = glides.current.get(boatId);
      if (!boat || !glide) {
        return [];
      }
      const {sailNumber, cogDeg, noSignal} = boat;
      const isMissed = noSignal && !finishedAt && !retired;
      return {
        id: boatId,
        shape: 'boat',
        position: positionOn(glide, now),
        headingDeg: cogDeg,
        color: noSignal
          ? colors.noSignal
          : fleetColor(colors.fleet, boat.index),
        label: isMissed ? text(messages.silentBoat, {sailNumber}) : sailNumber,
      };
    },
  );
  return <MarkerGlyphs markers={markers} />;
};
