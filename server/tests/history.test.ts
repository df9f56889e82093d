import {expect, test, vi} from 'vitest';
import {seasonsSeenBy} from '../src/sails/seasons';
import {ok} from './support/client';
import {idsIn} from './support/posts';
import {BEAT, BERTH, uploadSail} from './support/sails';
import {serverForTests} from './support/server';

const server = serverForTests();

const SAILS = 50;
const daysLater = (days: number) =>
  BEAT.map(segment => ({
    ...segment,
    t: segment.t.map(t => t + days * 86_400_000),
  }));

test('after a change of zone a visitor waits for a page of sails, not for all, and sees them cut', async () => {
  const [sailor, visitor] = [await server.signUp(), await server.signUp()];
  const ids = [];
  for (let day = 0; day < SAILS; day++) {
    ids.unshift(await uploadSail(sailor, {track: daysLater(day)}));
  }
  const profile = `/users/${sailor.id}` as const;
  const list = `${profile}/sails` as const;
  const [uncut] = (await ok(visitor.get(list))).items;
  await ok(sailor.patch('/me', {privacyCenter: BERTH, privacyRadiusM: 200}));
  const rebuilds = vi.spyOn(server.ctx.workers, 'run');

  const {items} = await ok(visitor.get(list));
  expect(rebuilds).toHaveBeenCalledTimes(items.length);
  expect(items.filter(({points}) => points! >= uncut.points!)).toEqual([]);

  // With no time for more than one, the sails that wait their turn add nothing that is now hidden.
  const [hurried] = await seasonsSeenBy(server.ctx, visitor.id, sailor.id, 1);
  expect(rebuilds).toHaveBeenCalledTimes(items.length + 1);
  expect(hurried.distanceNm).toBeCloseTo(
    (items.length + 1) * items[0].distanceNm!,
  );

  expect((await ok(visitor.get(profile))).season.distanceNm).toBeCloseTo(
    SAILS * items[0].distanceNm!,
  );
  expect(await idsIn(visitor, list)).toEqual(ids);
});
