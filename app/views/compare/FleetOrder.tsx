import {orderAt, type Starter} from '@sailtrack/core/fleet';
import {SECOND_MS} from '@sailtrack/core/time';
import type {FC} from 'react';
import {messages as raceMessages} from '../../components/race/messages';
import type {Place} from '../../components/race/usePlaceRows';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useMomentEvery} from '../../ui/charts/playhead';
import {BoatList, type ListedBoats, REFRESH_MS} from './BoatList';
import {messages} from './messages';
import type {Scene} from './scene';

/** How long after the leader a boat reached the last rung of the course that she has. */
const behindS = (boat: Starter, leader: Starter, t: number) => {
  let behindMs = 0;
  boat.passages.forEach(({rungsT}, leg) =>
    rungsT.forEach((reachedT, rung) => {
      if (reachedT <= t) {
        behindMs = reachedT - (leader.passages[leg]?.rungsT[rung] ?? reachedT);
      }
    }),
  );
  return Math.round(behindMs / SECOND_MS);
};

/** The order at the playhead, with each boat's gap to the leader. Out of a race, just the boats. */
export const FleetOrder: FC<ListedBoats & {scene: Scene}> = ({
  scene: {duel, markNumbers},
  playhead,
  ...list
}) => {
  const race = duel?.race;
  const text = useText();
  const {clock} = useFormat();
  const t = useMomentEvery(playhead, REFRESH_MS);
  const order = race ? orderAt(race, t) : [];
  const hasOrder = order.length > 0 && order[0].passages[0].rungsT[0] <= t;

  const placeOf = (starter: Starter, index: number): Place => {
    const {boat, passages, finished} = starter;
    const leg = passages.findIndex(({endT}) => endT > t);
    const hasLeft = leg < 0 && !finished;
    const gapS = behindS(starter, order[0], t);
    const underWay =
      leg < markNumbers.length ? raceMessages.toMark : raceMessages.toFinish;
    const ended = finished ? raceMessages.finished : messages.offCourse;
    return {
      boatId: boat.id,
      name: boat.name,
      place: index + 1,
      muted: hasLeft,
      detail: text(leg < 0 ? ended : underWay, {number: markNumbers[leg]}),
      figure: gapS > 0 && !hasLeft ? `+${clock(gapS)}` : undefined,
    };
  };

  return (
    <BoatList
      {...list}
      title={text(hasOrder ? messages.order : messages.boats)}
      aside={
        hasOrder
          ? clock((t - race!.gunT) / SECOND_MS)
          : text(messages.followHint)
      }
      places={
        hasOrder
          ? order.map(placeOf)
          : list.boats.map(({id, name}) => ({boatId: id, name}))
      }
    />
  );
};
