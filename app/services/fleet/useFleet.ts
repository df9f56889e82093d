import {compareFleet, type Fleet, type FleetEntry} from '@sailtrack/core/fleet';
import {startTransition, useEffect, useState} from 'react';
import {runInSteps} from '../../helpers/steps';

interface Outcome {
  /** What it is the outcome of. */
  entries: FleetEntry[];
  windAnswerDeg?: number;
  share: number;
  fleet?: Fleet;
  error?: unknown;
}

const PROGRESS_STEPS = 25;

/** Compares boats without holding up the screen. When they change, the old fleet is gone at once. */
export const useFleet = (
  entries: FleetEntry[] | undefined,
  windAnswerDeg?: number,
): Pick<Outcome, 'share' | 'fleet' | 'error'> => {
  const [outcome, setOutcome] = useState<Outcome>();

  useEffect(() => {
    if (!entries) {
      return;
    }
    const control = new AbortController();
    const tell = (news: Partial<Outcome>) =>
      control.signal.aborted ||
      setOutcome({entries, windAnswerDeg, share: 1, ...news});
    let told = 0;
    runInSteps(
      compareFleet(entries, {windAnswerDeg}),
      control.signal,
      share =>
        share - told > 1 / PROGRESS_STEPS && tell({share: (told = share)}),
    ).then(
      // As a transition, the first drawing of it is done in steps too.
      fleet => startTransition(() => void tell({fleet})),
      error => tell({error}),
    );
    return () => control.abort();
  }, [entries, windAnswerDeg]);

  return outcome &&
    outcome.entries === entries &&
    outcome.windAnswerDeg === windAnswerDeg
    ? outcome
    : {share: 0};
};
