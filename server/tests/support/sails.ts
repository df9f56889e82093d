import {randomUUID} from 'node:crypto';
import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {type Account, ok} from './client';

/** Ten minutes to windward, with four tacks. */
export const {track: BEAT} = simulateSail({
  script: beatSteps(4, 120),
  startedAt: '2025-06-14T12:00:00.000Z',
});

export const BERTH = {lat: BEAT[0].lat[0], lon: BEAT[0].lon[0]};

export const sailBody = (fields = {}) => ({
  title: 'Evening beat',
  visibility: 'public',
  track: BEAT,
  ...fields,
});

/** Returns the sail's id. */
export const uploadSail = async (sailor: Account, fields = {}) => {
  const id = randomUUID();
  await ok(sailor.put(`/sails/${id}`, sailBody(fields)));
  return id;
};
