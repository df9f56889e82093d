import {type AnalysedSail, analyseSail} from '@sailtrack/core/analysis';
import type {Track} from '@sailtrack/core/track';
import {useFormikContext} from 'formik';
import {useDeferredValue, useMemo} from 'react';
import {type EditValues, windOf} from './values';

/** The sail as it would read if the form were saved now. */
export const usePreview = (track: Track): AnalysedSail | null => {
  const {wind, windAnswerDeg, trim, motoring} = useDeferredValue(
    useFormikContext<EditValues>().values,
  );
  return useMemo(
    () =>
      analyseSail(track, {
        windFromDeg: windOf(wind),
        windAnswerDeg,
        trim,
        motoring,
      }),
    [track, wind, windAnswerDeg, trim, motoring],
  );
};
