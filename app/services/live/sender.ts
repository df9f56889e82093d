import type {ErrorCode} from '@sailtrack/core/api/errors';
import type {ServerMessage} from '@sailtrack/core/api/live';
import {POSITION_INTERVAL_MS} from '@sailtrack/core/limits';
import type {RaceFix} from '@sailtrack/core/race';
import {isoTime} from '@sailtrack/core/time';
import {translate} from '../../locale/text';
import {currentAccount} from '../../store/currentAccount';
import {eventsApi} from '../../store/eventsApi';
import {selectNextBySubject} from '../../store/outbox';
import {type JoinedRace, sendingChanged} from '../../store/racing';
import {store} from '../../store/store';
import {toastChanged} from '../../store/toast';
import {watchGps} from '../gps';
import {PRIVACY_SUBJECT} from '../outbox';
import {guardBerths} from './berth';
import {createLink} from './link';
import {messages} from './messages';

export type Ending = 'finished' | 'raceOver' | 'refused';

const ENDINGS: Partial<Record<ErrorCode, Ending>> = {
  event_not_live: 'raceOver',
  not_found: 'raceOver',
  forbidden: 'refused',
  boat_not_accepted: 'refused',
};

/** Fixes come about a second apart, so waiting for the full interval would often make it 6 s. */
const JITTER_MS = 500;

/** Sends the boat's position until the returned function is called. Only fixes drive it. */
export const sendPositions = (
  race: JoinedRace,
  onEnd: (ending: Ending) => void,
) => {
  const {eventId, boatId} = race;
  const berths = guardBerths(race);
  let sentT = 0;
  let confirmedT: string | null = null;
  let hasFinished = false;
  let isHoldingBack = false;

  const onMessage = (message: ServerMessage) => {
    if (message.type === 'boat') {
      // The answer to an earlier position can come after the next was held back.
      if (message.t !== confirmedT && !isHoldingBack) {
        confirmedT = message.t;
        store.dispatch(sendingChanged('sending'));
      }
      if (message.standing.finishedAt) {
        hasFinished = true;
        onEnd('finished');
      }
    } else if (message.type === 'event') {
      berths.setLayout(message.event);
      // Save may happen out of range, and needs the final gun from the copy on the phone.
      store.dispatch(
        eventsApi.endpoints.myEvents.initiate(undefined, {
          forceRefetch: true,
          subscribe: false,
        }),
      );
      if (message.event.status !== 'live') {
        onEnd('raceOver');
      }
    } else if (message.type === 'error') {
      const ending = ENDINGS[message.code];
      if (ending) {
        onEnd(ending);
      } else if (message.code === 'boat_in_use') {
        store.dispatch(sendingChanged('boatInUse'));
      }
    }
  };

  const onDrop = () => store.dispatch(sendingChanged('connecting'));
  const link = createLink({
    account: currentAccount(),
    eventId,
    sendingFor: boatId,
    onMessage,
    onDrop,
  });

  const send = ({t, lat, lon, sogKn, cogDeg}: RaceFix) =>
    link.send({
      type: 'position',
      eventId,
      boatId,
      t: isoTime(t),
      lat,
      lon,
      sogKn,
      cogDeg,
    });

  const onFix = (fix: RaceFix) => {
    link.tend();
    const isDue = fix.t - sentT >= POSITION_INTERVAL_MS - JITTER_MS;
    const cleared = isDue && berths.clear(fix);
    // The server cuts by the zone that it knows, so nothing goes ahead of a change to it.
    if (selectNextBySubject(store.getState()).has(PRIVACY_SUBJECT)) {
      store.dispatch(sendingChanged('privacyPending'));
    } else if (cleared && cleared.every(send)) {
      sentT = fix.t;
      isHoldingBack = cleared.length === 0;
      if (isHoldingBack) {
        store.dispatch(sendingChanged('heldBack'));
      }
    }
  };

  onDrop();
  link.tend();
  const releaseGps = watchGps(onFix);
  return () => {
    releaseGps();
    link.close();
    if (!hasFinished) {
      void berths
        .leave()
        .then(
          isHidden =>
            isHidden &&
            store.dispatch(toastChanged(translate(messages.berthHidden))),
        );
    }
  };
};
