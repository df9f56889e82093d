import {isoTime} from '@sailtrack/core/time';
import {LRUCache} from 'lru-cache';
import {ApiError} from '../errors';
import type {App} from '../http/types';
import {broadcast} from './broadcast';
import {loadRace, type Race} from './race';
import {openRelay} from './relay';
import {createRoom, type Room} from './room';
import {hangUp, type Watcher} from './watcher';

const RACES_IN_MEMORY = 500;

/** The races that this process has worked out, and who is watching each. */
export const createHub = ({ctx: {db, config}, log}: App) => {
  const races = new LRUCache<string, Race>({max: RACES_IN_MEMORY});
  const rooms = new Map<string, Room>();
  const wake = (eventId: string) => rooms.get(eventId)?.wake();
  const relay = config.databaseUrl
    ? openRelay(db, config.databaseUrl, wake)
    : null;

  const raceNow = async (eventId: string) => {
    const race = await loadRace(db, eventId, races.get(eventId));
    races.set(eventId, race);
    return race;
  };

  const update = async (eventId: string, watchers: Watcher[]) => {
    try {
      const race = await raceNow(eventId);
      await broadcast(db, race, watchers);
      return race;
    } catch (error) {
      if (error instanceof ApiError) {
        watchers.forEach(({socket}) => hangUp(socket, error));
      } else {
        log.error({err: error}, 'A live race could not be read');
      }
      return null;
    }
  };

  return {
    raceNow,
    timeIn: async (eventId: string) => {
      const {boats} = await raceNow(eventId);
      const times = boats.flatMap(({seen}) => seen?.t ?? []);
      return times.length > 0 ? isoTime(Math.max(...times)) : null;
    },
    /** Call after any change to a race. */
    announce: async (eventId: string) => {
      wake(eventId);
      await relay?.notify(eventId);
    },
    /** Returns the way to leave. */
    watch: (eventId: string, watcher: Watcher) => {
      const room =
        rooms.get(eventId) ??
        createRoom(config.live, watchers => update(eventId, watchers));
      rooms.set(eventId, room);
      room.enter(watcher);
      return () => {
        room.leave(watcher);
        if (room.watchers.size === 0) {
          rooms.delete(eventId);
        }
      };
    },
    close: async () => relay?.close(),
  };
};

export type Hub = ReturnType<typeof createHub>;
