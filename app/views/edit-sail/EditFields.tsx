import type {AnalysedSail} from '@sailtrack/core/analysis';
import type {Track} from '@sailtrack/core/track';
import type {FC, ReactNode} from 'react';
import type {SailEntry} from '../../store/sails';
import {ClockSection} from './ClockSection';
import {StartsSection} from './StartsSection';
import {TrackSection} from './TrackSection';
import {usePreview} from './usePreview';
import {WindSection} from './WindSection';

export interface EditFieldsProps {
  entry: SailEntry;
  track: Track;
  analysed: AnalysedSail;
  windOnly?: boolean;
  underTrim?: ReactNode;
}

/** What the sailor knows and the track does not. */
export const EditFields: FC<EditFieldsProps> = ({
  entry,
  track,
  analysed,
  windOnly,
  underTrim,
}) => {
  const preview = usePreview(track) ?? analysed;
  return (
    <>
      <WindSection outline={entry.outline} preview={preview} />
      {!windOnly && <TrackSection {...{track, preview, underTrim}} />}
      {!windOnly && <StartsSection sailId={entry.id} track={track} />}
      {!windOnly && <ClockSection track={track} />}
    </>
  );
};
