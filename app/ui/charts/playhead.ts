import {clamp} from '@sailtrack/core/maths';
import {isoTime} from '@sailtrack/core/time';
import type {Stretch} from '@sailtrack/core/track';
import debounce from 'lodash/debounce';
import {useEffect, useMemo, useState, useSyncExternalStore} from 'react';

/** A span of time, in epoch milliseconds. */
export interface TimeRange {
  fromMs: number;
  toMs: number;
}

/** The moment on show. It lives outside React, so that moving it redraws only what follows it. */
export interface Playhead {
  get: () => number;
  set: (t: number) => void;
  subscribe: (onMove: () => void) => () => void;
}

const createPlayhead = (startT: number): Playhead => {
  const followers = new Set<() => void>();
  let now = startT;
  return {
    get: () => now,
    set: t => {
      now = t;
      followers.forEach(follow => follow());
    },
    subscribe: onMove => {
      followers.add(onMove);
      return () => followers.delete(onMove);
    },
  };
};

export const usePlayhead = (startT: number): Playhead =>
  useState(() => createPlayhead(startT))[0];

/** With `stepMs`, the caller is redrawn only once in each such step. */
export const useMoment = (playhead: Playhead, stepMs = 1): number =>
  useSyncExternalStore(
    playhead.subscribe,
    () => Math.ceil(playhead.get() / stepMs) * stepMs,
  );

/** Follows the playhead at most once a period, for words and figures that no one reads at every frame. */
export const useMomentEvery = (
  playhead: Playhead,
  periodMs: number,
): number => {
  const [t, setT] = useState(playhead.get);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const catchUp = () => {
      timer = undefined;
      setT(playhead.get());
    };
    const stop = playhead.subscribe(() => {
      timer ??= setTimeout(catchUp, periodMs);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [playhead, periodMs]);
  return t;
};

/** For plots that are mostly out of view: it moves its leader at once, and follows once that has stood for `restMs`. */
export const useFollower = (leader: Playhead, restMs: number): Playhead => {
  const own = usePlayhead(leader.get());
  useEffect(() => {
    const catchUp = debounce(() => own.set(leader.get()), restMs);
    const stop = leader.subscribe(catchUp);
    catchUp();
    return () => {
      stop();
      catchUp.cancel();
    };
  }, [leader, own, restMs]);
  return useMemo(
    () => ({
      ...own,
      set: t => {
        own.set(t);
        leader.set(t);
      },
    }),
    [leader, own],
  );
};

export const clampTo = ({fromMs, toMs}: TimeRange, t: number): number =>
  clamp(t, fromMs, toMs);

export const isWithin = (ranges: TimeRange[], t: number): boolean =>
  ranges.some(range => clampTo(range, t) === t);

export const fractionOf = (range: TimeRange, t: number): number =>
  (clampTo(range, t) - range.fromMs) / (range.toMs - range.fromMs || 1);

export const momentAt = ({fromMs, toMs}: TimeRange, fraction: number): number =>
  Math.round(fromMs + fraction * (toMs - fromMs));

export const rangeOf = (from: string, to: string): TimeRange => ({
  fromMs: Date.parse(from),
  toMs: Date.parse(to),
});

export const stretchOver = ({fromMs, toMs}: TimeRange): Stretch => ({
  from: isoTime(fromMs),
  to: isoTime(toMs),
});
