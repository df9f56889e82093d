import {isoTime} from '@sailtrack/core/time';
import {ANYONE, type RaceViewer, viewersInBlocks} from '../access';
import type {Db} from '../database';
import {toResult} from '../events/results';
import type {Race} from './race';
import {openSessionIds, sessionEnded} from './sessions';
import {fleetOf, standingsOf} from './views';
import {type Frame, frameOf, hangUp, type Watcher} from './watcher';
import {peopleOf} from './zones';

/** Shows each watcher the race as they may see it now: sessions and blocks are read afresh. */
export const broadcast = async (db: Db, race: Race, watchers: Watcher[]) => {
  const sessionIds = await openSessionIds(db, watchers);
  const inBlocks = await viewersInBlocks(db, [
    ...race.boats.flatMap(peopleOf),
    ...(race.results ?? []).flatMap(({ownerId}) => ownerId ?? []),
  ]);
  const now = Date.now();
  const standings = standingsOf(race);
  const eventFrame = frameOf({type: 'event', event: race.event});
  const standingsFrame = frameOf({type: 'standings', standings});

  const framesFor = (viewer: RaceViewer): Frame[] => {
    const results = race.results?.map(row => toResult(row, viewer));
    return [
      eventFrame,
      frameOf({type: 'fleet', boats: fleetOf(race, viewer, now)}),
      standingsFrame,
      ...(results ? [frameOf({type: 'official', results})] : []),
    ];
  };
  const common = framesFor(ANYONE);
  const hiddenSenderIds = new Set(
    race.boats
      .filter(({last, seen}) => last !== seen)
      .map(({last}) => last?.senderId),
  );

  const viewerFrames = ({userId}: Watcher) =>
    inBlocks.has(userId) || hiddenSenderIds.has(userId)
      ? framesFor(inBlocks.get(userId) ?? {...ANYONE, id: userId})
      : common;

  const senderFrames = ({sessionId, sendingFor: boatId = ''}: Watcher) => {
    const boat = race.boats.find(each => each.boatId === boatId);
    const standing = standings.find(each => each.boatId === boatId) ?? {
      boatId,
      place: standings.length + 1,
      marksRounded: 0,
    };
    const t = boat?.phoneId === sessionId ? isoTime(boat.lastT) : null;
    // A spare phone hears of the finish too, or it would take over on the way home.
    return t || standing.finishedAt
      ? [eventFrame, frameOf({type: 'boat', t, standing})]
      : [eventFrame];
  };

  for (const watcher of watchers) {
    if (sessionIds.has(watcher.sessionId)) {
      watcher.show(
        watcher.sendingFor ? senderFrames(watcher) : viewerFrames(watcher),
        now,
      );
    } else {
      hangUp(watcher.socket, sessionEnded());
    }
  }
};
