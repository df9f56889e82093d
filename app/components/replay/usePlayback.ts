import type {Track} from '@sailtrack/core/track';
import {useEffect, useState} from 'react';
import {useIsVisible} from '../../helpers/visibility';
import type {Playhead, TimeRange} from '../../ui/charts/playhead';

export const RATES = [1, 10, 60];

/** A longer wait between frames means that the app was away, and the replay waits for it. */
const MAX_FRAME_MS = 250;

/** `t` itself while a boat is out, or else the moment when the next one is. */
const pastPause = (recorded: TimeRange[], t: number) =>
  Math.min(
    ...recorded.map(({fromMs, toMs}) =>
      t > toMs ? Infinity : Math.max(t, fromMs),
    ),
  );

/** When each of some segments was recorded, and the range that holds them all. */
export const recordedOf = (segments: Track) => {
  const spans = segments.map(({t}) => ({fromMs: t[0], toMs: t.at(-1)!}));
  const range = {
    fromMs: Math.min(...spans.map(({fromMs}) => fromMs)),
    toMs: Math.max(...spans.map(({toMs}) => toMs)),
  };
  return {spans, range};
};

/** Plays what was `recorded` within the range, and skips the pauses between. */
export const usePlayback = (
  playhead: Playhead,
  {fromMs, toMs}: TimeRange,
  recorded: TimeRange[],
  autoplay = true,
) => {
  const [playing, setPlaying] = useState(autoplay);
  const [rate, setRate] = useState(10);
  const visible = useIsVisible();

  useEffect(() => {
    if (!playing || !visible) {
      return;
    }
    let lastMs: number | undefined;
    const advance = (frameMs: number) => {
      const elapsedMs = Math.min(MAX_FRAME_MS, frameMs - (lastMs ?? frameMs));
      lastMs = frameMs;
      const t = playhead.get() + elapsedMs * rate;
      playhead.set(Math.min(toMs, pastPause(recorded, t)));
      if (playhead.get() < toMs) {
        frame = requestAnimationFrame(advance);
      } else {
        setPlaying(false);
      }
    };
    let frame = requestAnimationFrame(advance);
    return () => cancelAnimationFrame(frame);
  }, [playhead, playing, rate, recorded, toMs, visible]);

  const toggle = () => {
    if (playhead.get() >= toMs) {
      playhead.set(fromMs);
    }
    setPlaying(!playing);
  };

  return {playing, toggle, rate, setRate};
};
