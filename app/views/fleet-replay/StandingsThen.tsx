import type {RaceReplay, ReplayBoat} from '@sailtrack/core/api/live';
import {standingsAt} from '@sailtrack/core/race';
import {SECOND_MS} from '@sailtrack/core/time';
import {positionAt} from '@sailtrack/core/track';
import type {FC} from 'react';
import {PlaceList} from '../../components/race/PlaceList';
import {type BoatState, usePlaceRows} from '../../components/race/usePlaceRows';
import {useNow} from '../../helpers/useNow';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import type {Playhead} from '../../ui/charts/playhead';
import {messages as liveMessages} from '../live-race/messages';

interface StandingsThenProps {
  replay: RaceReplay;
  playhead: Playhead;
  endT: number;
}

/** By the viewer's clock: at 60× a list that followed the playhead could not be read. */
const REFRESH_MS = 500;

const stateAt = (
  {sailNumber, track, privateSpans}: ReplayBoat,
  index: number,
  t: number,
): BoatState => {
  const fix = positionAt(track, t);
  const positionPrivate = privateSpans.some(
    ({from, to}) => t > (from ?? -Infinity) && t < (to ?? Infinity),
  );
  return {
    index,
    sailNumber,
    lat: fix?.lat ?? null,
    lon: fix?.lon ?? null,
    sogKn: fix?.sogKn ?? null,
    positionPrivate,
    noSignal: !fix && !positionPrivate,
  };
};

/** The standings at the playhead. At the end, official results take their place. */
export const StandingsThen: FC<StandingsThenProps> = ({
  replay: {event, boats, results},
  playhead,
  endT,
}) => {
  const text = useText();
  const {clock} = useFormat();
  const {ofStandings, ofResult} = usePlaceRows();
  useNow(REFRESH_MS);
  const t = playhead.get();
  const isOver = t >= endT;
  if (results && isOver) {
    return <PlaceList official places={results.map(ofResult)} />;
  }

  const states = new Map(
    boats.map((boat, index) => [boat.boatId, stateAt(boat, index, t)]),
  );
  // A boat whose position is private may finish after the last fix that can be seen.
  const places = ofStandings(
    event,
    standingsAt(event, boats, isOver ? Infinity : t),
    states,
  );
  const sinceGunS = (t - Date.parse(event.startsAt)) / SECOND_MS;
  const time = clock(sinceGunS);
  return (
    <PlaceList
      official={false}
      places={places}
      aside={sinceGunS < 0 ? text(liveMessages.toGun, {time}) : time}
    />
  );
};
