import {useEffect, useState} from 'react';
import {useIsVisible} from '../../helpers/visibility';
import type {Playhead, TimeRange} from '../../ui/charts/playhead';

export const RATES = [1, 10, 60];

/** A longer wait between frames means that the app was away, and the replay waits for it. */
const MAX_FRAME_MS = 250;

export const usePlayback = (playhead: Playhead, {fromMs, toMs}: TimeRange) => {
  const [playing, setPlaying] = useState(true);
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
      playhead.set(Math.min(toMs, playhead.get() + elapsedMs * rate));
      if (playhead.get() < toMs) {
        frame = requestAnimationFrame(advance);
      } else {
        setPlaying(false);
      }
    };
    let frame = requestAnimationFrame(advance);
    return () => cancelAnimationFrame(frame);
  }, [playhead, playing, rate, toMs, visible]);

  const toggle = () => {
    if (playhead.get() >= toMs) {
      playhead.set(fromMs);
    }
    setPlaying(!playing);
  };

  return {playing, toggle, rate, setRate};
};
