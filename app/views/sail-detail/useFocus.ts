import {isoTime, MINUTE_MS, SECOND_MS} from '@sailtrack/core/time';
import {sliceTrack, trackBounds} from '@sailtrack/core/track';
import {useCallback, useEffect, useState} from 'react';
import type {CameraGoal} from '../../components/map';
import type {Study} from '../../components/sails/useStudy';
import {usePlayhead} from '../../ui/charts/playhead';

export type GoTo = (atMs: number, durationS?: number) => void;

/** Enough of the track on each side to see what led to a moment and what came of it. */
const CONTEXT_MS = MINUTE_MS;

/** The moment that the sailor is looking at, and the part of the chart round it. */
export const useFocus = ({analysed: {track}, range}: Study) => {
  const playhead = usePlayhead(range.fromMs);
  const [focus, setFocus] = useState<CameraGoal | null>(null);
  const showAll = useCallback(() => setFocus(null), []);

  useEffect(() => {
    playhead.set(range.fromMs);
    showAll();
  }, [playhead, range, showAll]);

  const goTo: GoTo = useCallback(
    (atMs, durationS = 0) => {
      const from = isoTime(atMs - CONTEXT_MS);
      const to = isoTime(atMs + durationS * SECOND_MS + CONTEXT_MS);
      const bounds = trackBounds(sliceTrack(track, {from, to}));
      playhead.set(atMs);
      setFocus(bounds && {bounds});
    },
    [playhead, track],
  );

  return {playhead, focus, goTo, showAll};
};
