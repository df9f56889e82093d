import type {GroundAt} from '@sailtrack/core/chart';
import {distanceM, type LatLon} from '@sailtrack/core/geo';
import {MAX_ZONES} from '@sailtrack/core/limits';
import {type Circle, isHidden, USUAL_RADIUS_M} from '@sailtrack/core/privacy';
import {
  isPassingBuoy,
  type Layout,
  mayBeAtBerth,
  type RaceFix,
  watchForBerths,
} from '@sailtrack/core/race';
import {SECOND_MS} from '@sailtrack/core/time';
import {
  currentAccount,
  dispatchFor,
  isCurrent,
} from '../../store/currentAccount';
import {berthHidden, type JoinedRace} from '../../store/racing';
import {store} from '../../store/store';
import {groundNear, hiddenIfAdded, myZoneSettings, offsetAt} from '../privacy';
import {addZone, deleteZone, selectZones} from '../session';

/** Well within what one load of the chart covers. */
const CHART_EVERY_M = 2000;
const CHART_RETRY_MS = 30 * SECOND_MS;

/** The chart round a moving boat. */
const followChart = () => {
  let askedAt: RaceFix | undefined;
  const chart = {
    groundAt: undefined as GroundAt | undefined,
    keepUpWith: (fix: RaceFix) => {
      if (
        !askedAt ||
        distanceM(askedAt, fix) > CHART_EVERY_M ||
        (!chart.groundAt?.(fix) && fix.t - askedAt.t > CHART_RETRY_MS)
      ) {
        askedAt = fix;
        void groundNear([fix]).then(groundAt => (chart.groundAt = groundAt));
      }
    },
  };
  return chart;
};

/** Keeps every berth out of what a racing boat sends: by a zone or, with no room for one, on the phone. */
export const guardBerths = (race: JoinedRace) => {
  const account = currentAccount();
  const watch = watchForBerths();
  const chart = followChart();
  let layout: Layout = {
    startLine: race.startLine ?? null,
    marks: [],
    finishLine: null,
  };
  const hidden: {zoneId?: string; withheld: Circle[]}[] = [];
  let isHiding = false;
  /** Where the boat may have lain before the chart came. It is judged first, though the boat has left since. */
  let unjudged: RaceFix | undefined;

  const watersNow = () => {
    const zones = selectZones(store.getState());
    const hasRoomForZone = zones.length < MAX_ZONES;
    return {layout, zones, hasRoomForZone, groundAt: chart.groundAt};
  };

  const hide = async (center: LatLon) => {
    isHiding = true;
    const me = await myZoneSettings();
    const zone = {center, radiusM: USUAL_RADIUS_M};
    try {
      const offset = offsetAt(me, center);
      const zoneId = await addZone({...zone, name: race.eventName, offset});
      hidden.push({zoneId, withheld: []});
      dispatchFor(account, berthHidden(zoneId));
      return true;
    } catch {
      hidden.push({withheld: hiddenIfAdded(me, [zone])});
      return false;
    } finally {
      isHiding = false;
    }
  };

  const mayGo = (fix: RaceFix) =>
    !hidden.some(({withheld}) => isHidden(fix, withheld)) ||
    isPassingBuoy(fix, layout);

  return {
    setLayout: (laid: Layout) => void (layout = laid),

    /** The positions that may be sent now that the boat is here; `null` while that is being decided. */
    clear: (fix: RaceFix) => {
      chart.keepUpWith(fix);
      if (!chart.groundAt && mayBeAtBerth(fix, layout.startLine)) {
        unjudged ??= fix;
      }
      if (isHiding || (unjudged && !chart.groundAt)) {
        return null;
      }
      const judged = unjudged ?? fix;
      unjudged = undefined;
      const {send, berth, wasBecalmed} = watch.next(judged, watersNow());
      const zoneId = wasBecalmed && hidden.pop()?.zoneId;
      if (zoneId) {
        // If that fails, more stays hidden than need be.
        deleteZone(zoneId).catch(() => {});
      }
      if (berth) {
        void hide(berth);
        return null;
      }
      return send.filter(mayGo);
    },

    /** For a boat that stops sending short of the finish. Resolves to whether that added a zone. */
    leave: async () => {
      const berth = isCurrent(account) && watch.leave(watersNow());
      return !!berth && hide(berth);
    },
  };
};
