import {rounded} from '../../maths';
import {isSameStart, type Start} from '../../start';
import {SECOND_MS} from '../../time';
import {spanOf, type Timeline} from '../../timeline';
import {firstIndexFrom, positionAt} from '../../track';
import type {MarkedRace, Race} from '../types';

const sampleAt = ({t}: Timeline, time: string) =>
  firstIndexFrom(t, Date.parse(time));

/** The samples of the entered guns that no marked race has. One may have gone just before the recording began. */
export const unmarkedGuns = (
  timeline: Timeline,
  starts: Start[],
  marked: MarkedRace[],
): number[] =>
  starts
    .filter(
      ({gunAt}) =>
        !marked.some(({from}) => isSameStart(gunAt, Date.parse(from))),
    )
    .flatMap(({gunAt}) => {
      const gun = sampleAt(timeline, gunAt);
      return isSameStart(gunAt, timeline.t[gun]) ? gun : [];
    })
    .sort((a, b) => a - b);

const startAt = (starts: Start[], gunMs: number) =>
  starts.find(({gunAt}) => isSameStart(gunAt, gunMs));

/** The samples of each marked race's gun, roundings and finish, as far as the track has them. */
export const markedSamples = (
  timeline: Timeline,
  marked: MarkedRace[],
  starts: Start[],
): number[][] =>
  marked
    .filter(({isRace}) => isRace)
    .flatMap(race => {
      const gunAt = startAt(starts, Date.parse(race.from))?.gunAt ?? race.from;
      const {from, to} = spanOf(timeline, {from: gunAt, to: race.to});
      const roundings = race.roundings
        .map(time => sampleAt(timeline, time))
        .filter(sample => from < sample && sample < to)
        .sort((a, b) => a - b);
      return from < to ? [[from, ...new Set(roundings), to]] : [];
    });

/** A gun that was entered keeps its own time, between two samples. */
export const withToldGun = (
  race: Race,
  {track}: Timeline,
  starts: Start[],
  marked: MarkedRace[],
): Race => {
  const guns = marked
    .filter(({isRace, gunEntered}) => isRace && gunEntered)
    .map(({from}) => ({gunAt: from}));
  const start = startAt([...starts, ...guns], race.gun.t);
  const t = Date.parse(start?.gunAt ?? '');
  const [first, ...legs] = race.legs;
  const durationS = first.durationS + (first.t - t) / SECOND_MS;
  if (!start || durationS <= 0) {
    return race;
  }
  const {lat, lon} = positionAt(track, t) ?? race.gun;
  return {
    ...race,
    source: 'entered',
    gun: {t, lat: rounded(lat, 6), lon: rounded(lon, 6)},
    line: start.line ?? null,
    legs: [{...first, t, durationS}, ...legs],
  };
};
