import {timeZoneOfTrack, type Track} from '@sailtrack/core/track';
import type {FC, ReactNode} from 'react';
import {TimeZone} from '../../locale/timeZone';

interface AsSailedProps {
  track: Track;
  children: ReactNode;
}

/** Times inside it read as they did where the track was sailed. */
export const AsSailed: FC<AsSailedProps> = ({track, children}) => (
  <TimeZone value={timeZoneOfTrack(track)}>{children}</TimeZone>
);
