import {expect, onTestFinished} from 'vitest';
import {courseOf, sail} from '../../../core/src/race/testing';
import {ok} from './client';
import {enterBoat, joinRace, liveEvent} from './racing';
import type {TestServer} from './server';

export {at, GUN, sail, secondsFor} from '../../../core/src/race/testing';

export const soon = <Value>(read: () => Value) =>
  expect.poll(read, {timeout: 20_000, interval: 40});

export const beatTo = (y: number) =>
  sail([
    [0, 0],
    [0, y],
  ]);
export const wholeRace = (sogKn = 6) =>
  sail(
    [
      [0, 0],
      [0, 1000],
      [0, -60],
    ],
    {sogKn},
  );

/** A live race to a mark 1000 m north and back, with one boat and one viewer connected. */
export const smallRace = async ({url, signUp}: TestServer) => {
  const [admin, owner, viewer] = await Promise.all([
    signUp('Officer'),
    signUp('Owner'),
    signUp('Viewer'),
  ]);
  const {startsAt, startLine, marks} = courseOf({});
  const eventId = await liveEvent(admin, {startsAt, startLine, marks});
  const boatId = await enterBoat(admin, eventId, owner);
  const path = `/events/${eventId}` as const;
  const standings = async () =>
    (await ok(viewer.get(`${path}/standings`))).standings;
  const replay = async (as = viewer) =>
    (await ok(as.get(`${path}/replay`))).boats;
  const phone = await joinRace(url, owner, eventId);
  const shore = await joinRace(url, viewer, eventId);
  onTestFinished(() => [phone, shore].forEach(({socket}) => socket.close()));
  return {
    admin,
    owner,
    viewer,
    eventId,
    boatId,
    path,
    standings,
    replay,
    phone,
    shore,
    /** Resolves once the server has them all. */
    play: async (fixes: ReturnType<typeof sail>) => {
      phone.sail(boatId, fixes);
      await soon(async () =>
        (await replay(owner))[0]?.track.at(-1)?.t.at(-1),
      ).toBe(fixes.at(-1)?.t);
    },
  };
};
