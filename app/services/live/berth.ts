import {
  type Circle,
  coverLandfalls,
  isHidden,
  mayBeAtBerth,
} from '@sailtrack/core/privacy';
import type {Fix} from '@sailtrack/core/track';
import {currentAccount, dispatchFor} from '../../store/currentAccount';
import {berthHidden, type JoinedRace} from '../../store/racing';
import {store} from '../../store/store';
import {groundNear, guestZones, hiddenIfAdded, offsetAt} from '../privacy';
import {addZone, selectMe, selectZones} from '../session';

/** Adds a zone at a berth that none hides. Where it can't, it gives the circles for the phone to keep to itself. */
const hideBerth = async (race: JoinedRace, fix: Fix): Promise<Circle[]> => {
  const account = currentAccount();
  const place = {lat: fix.lat, lon: fix.lon};
  const me = selectMe(store.getState()) ?? (await guestZones());
  const [zone] = coverLandfalls(
    [{end: 'start', path: [place]}],
    selectZones(store.getState()),
  );
  if (!zone || !mayBeAtBerth(fix, race.startLine, await groundNear([place]))) {
    return [];
  }
  try {
    const id = await addZone({
      ...zone,
      name: race.eventName,
      offset: offsetAt(me, place),
    });
    dispatchFor(account, berthHidden(id));
    return [];
  } catch {
    return hiddenIfAdded(me, [zone]);
  }
};

/** Says of each fix whether it may be sent. The first decides whether the boat joins from a berth. */
export const guardBerth = (race: JoinedRace) => {
  let withheld: Circle[] | 'deciding' | undefined;
  return (fix: Fix) => {
    if (!withheld && mayBeAtBerth(fix, race.startLine)) {
      withheld = 'deciding';
      hideBerth(race, fix).then(
        circles => (withheld = circles),
        () => (withheld = undefined),
      );
    }
    withheld ??= [];
    return withheld !== 'deciding' && !isHidden(fix, withheld);
  };
};
