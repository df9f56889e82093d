import type {AnalysedSail} from '@sailtrack/core/analysis';
import type {Evidence} from '@sailtrack/core/debrief';
import {SECOND_MS} from '@sailtrack/core/time';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useStudy} from '../../components/sails/useStudy';
import {clampTo, type TimeRange, usePlayhead} from '../../ui/charts/playhead';
import type {StageHandle} from '../../ui/charts/StageLayout';
import {DAY, type Part, partAt, stretchOfPart, survivingPart} from './parts';

/** Moves the boat to a moment, and the chart to it or to the `durationS` from it. */
export type GoTo = (atMs: number, durationS?: number) => void;

/** Lights up on the chart the stretches that a sentence speaks of. The same array of them again puts them out. */
export type ShowEvidence = (evidence: Evidence) => void;

/** The part being read, the stretches in it that the chart shows, and the moment. */
export const useFocus = (whole: AnalysedSail, openAtMs: number | null) => {
  const stage = useRef<StageHandle>(null);
  // Until the sailor chooses, races that turn up late, as with an answer about the wind, are opened too.
  const [chosen, setChosen] = useState<Part | null>(null);
  const [focus, setFocus] = useState<TimeRange[] | null>(
    openAtMs === null ? null : [{fromMs: openAtMs, toMs: openAtMs}],
  );
  const part = useMemo(() => {
    if (chosen) {
      return survivingPart(whole, chosen);
    }
    if (openAtMs !== null) {
      return partAt(whole, openAtMs);
    }
    return whole.races.length > 0 ? {race: 0} : DAY;
  }, [whole, chosen, openAtMs]);
  const study = useStudy(
    whole,
    useMemo(() => stretchOfPart(whole, part), [whole, part]),
  );
  const {range} = study;
  const playhead = usePlayhead(openAtMs ?? range.fromMs);

  const rewind = useEffectEvent(() => {
    const t = playhead.get();
    if (!focus || clampTo(range, t) !== t) {
      setFocus(null);
      playhead.set(
        part.leg === 'start' ? whole.races[part.race!].gun.t : range.fromMs,
      );
    }
  });
  useEffect(() => rewind(), [range.fromMs, range.toMs]);

  const choose = useCallback((next: Part) => {
    setChosen(next);
    setFocus(null);
    stage.current?.toTop();
  }, []);

  const showEvidence: ShowEvidence = useCallback(
    ({stretches, atMs}) => {
      setFocus(shown => (shown === stretches ? null : stretches));
      playhead.set(clampTo(range, atMs));
      stage.current?.showChart();
    },
    [playhead, range],
  );

  const goTo: GoTo = useCallback(
    (atMs, durationS = 0) => {
      if (clampTo(range, atMs) !== atMs) {
        setChosen(partAt(whole, atMs));
      }
      setFocus([{fromMs: atMs, toMs: atMs + durationS * SECOND_MS}]);
      playhead.set(atMs);
      stage.current?.showChart();
    },
    [playhead, range, whole],
  );

  const showAll = useCallback(() => setFocus(null), []);

  return {
    stage,
    part,
    study,
    playhead,
    focus,
    choose,
    goTo,
    showEvidence,
    showAll,
  };
};
