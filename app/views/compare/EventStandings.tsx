import type {RaceReplay, ReplayBoat} from '@sailtrack/core/api/live';
import {standingsAt} from '@sailtrack/core/race';
import {SECOND_MS} from '@sailtrack/core/time';
import {positionAt} from '@sailtrack/core/track';
import type {FC} from 'react';
import {messages as raceMessages} from '../../components/race/messages';
import {type BoatState, usePlaceRows} from '../../components/race/usePlaceRows';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useMomentEvery} from '../../ui/charts/playhead';
import {messages as liveMessages} from '../live-race/messages';
import {BoatList, type ListedBoats, REFRESH_MS} from './BoatList';

interface EventStandingsProps extends ListedBoats {
  replay: RaceReplay;
  endT: number;
}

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
export const EventStandings: FC<EventStandingsProps> = ({
  replay: {event, boats, results},
  playhead,
  endT,
  ...list
}) => {
  const text = useText();
  const {clock} = useFormat();
  const {ofStandings, ofResult} = usePlaceRows();
  const t = useMomentEvery(playhead, REFRESH_MS);
  const isOver = t >= endT;
  if (results && isOver) {
    return (
      <BoatList
        {...list}
        title={text(raceMessages.official)}
        places={results.map(ofResult)}
      />
    );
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
    <BoatList
      {...list}
      title={text(raceMessages.onTheWater)}
      places={places}
      aside={sinceGunS < 0 ? text(liveMessages.toGun, {time}) : time}
    />
  );
};
