import type {RaceEvent} from '@sailtrack/core/api/events';
import type {FleetBoat, LiveStanding} from '@sailtrack/core/api/live';
import type {Result} from '@sailtrack/core/api/results';
import {isOpen} from '@sailtrack/core/race';
import {DAY_MS, SECOND_MS} from '@sailtrack/core/time';
import type {FC} from 'react';
import {PlaceList} from '../../components/race/PlaceList';
import {indexFleet, usePlaceRows} from '../../components/race/usePlaceRows';
import type {Following} from '../../components/replay/FleetChart';
import {useNow} from '../../helpers/useNow';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {messages} from './messages';

interface LiveStandingsProps extends Following {
  event: RaceEvent;
  boats: FleetBoat[];
  standings: LiveStanding[];
  results?: Result[];
}

export const LiveStandings: FC<LiveStandingsProps> = ({
  event,
  boats,
  standings,
  results,
  ...following
}) => {
  const text = useText();
  const {clock} = useFormat();
  const {ofStandings, ofResult} = usePlaceRows();
  const sinceGunMs = useNow(SECOND_MS) - Date.parse(event.startsAt);
  const stage = event.status === 'official' ? 'finished' : event.status;
  const byId = indexFleet(boats);
  const places = results?.map(ofResult) ?? ofStandings(event, standings, byId);

  const raceClock = () => {
    if (sinceGunMs >= 0) {
      return event.status === 'live'
        ? clock(sinceGunMs / SECOND_MS)
        : undefined;
    }
    const time = clock(Math.ceil(-sinceGunMs / SECOND_MS));
    return sinceGunMs > -DAY_MS ? text(messages.toGun, {time}) : undefined;
  };

  return (
    <PlaceList
      {...following}
      places={places}
      official={!!results}
      aside={isOpen(event.status) ? raceClock() : undefined}
      emptyText={text(messages[`none.${stage}`])}
    />
  );
};
