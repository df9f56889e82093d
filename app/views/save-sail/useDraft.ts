import {suggestTrim} from '@sailtrack/core/analysis';
import {pointCount} from '@sailtrack/core/track';
import {useCallback, useEffect, useState} from 'react';
import {readRecording} from '../../services/recorder';

const readDraft = async () => {
  const recorded = await readRecording();
  return recorded && pointCount(recorded.track) > 1
    ? {...recorded, roadTrim: suggestTrim(recorded.track)}
    : null;
};

export type Draft = NonNullable<Awaited<ReturnType<typeof readDraft>>>;

/** The recording as Save offers it; `null` when it has no track to speak of. */
export const useDraft = () => {
  const [outcome, setOutcome] = useState<{
    data?: Draft | null;
    error?: unknown;
  }>({});
  const refetch = useCallback(() => {
    readDraft().then(
      data => setOutcome({data}),
      error => setOutcome({error}),
    );
  }, []);
  useEffect(refetch, [refetch]);
  return {...outcome, refetch};
};
