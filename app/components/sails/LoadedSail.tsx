import type {AnalysedSail} from '@sailtrack/core/analysis';
import type {Sail} from '@sailtrack/core/api/sails';
import type {Track} from '@sailtrack/core/track';
import type {ReactNode} from 'react';
import {useText} from '../../locale/text';
import type {useSail} from '../../services/library';
import type {SailEntry} from '../../store/sails';
import {Empty} from '../../ui/states/Empty';
import {Failed} from '../../ui/states/Failed';
import {Loading} from '../../ui/states/Loading';
import {SailOwner} from '../sharing/SailOwner';
import {AsSailed} from './AsSailed';
import {messages} from './messages';

interface LoadedSailProps {
  state: ReturnType<typeof useSail>;
  children: (loaded: {
    sail: Sail | SailEntry;
    track: Track;
    analysed: AnalysedSail;
  }) => ReactNode;
}

/** A sail with its track and analysis, or the reason that there is none. */
export const LoadedSail = ({
  state: {sail, track, analysed, error, reload},
  children,
}: LoadedSailProps): ReactNode => {
  const text = useText();
  if (error) {
    return <Failed error={error} onRetry={reload} />;
  }
  if (!sail || !track) {
    return <Loading />;
  }
  if ('userId' in sail && track.length === 0) {
    return (
      <>
        <SailOwner userId={sail.userId} />
        <Empty icon="shield-home-outline" text={text(messages.allHidden)} />
      </>
    );
  }
  return analysed ? (
    <AsSailed track={analysed.track}>
      {children({sail, track, analysed})}
    </AsSailed>
  ) : (
    <Empty icon="map-marker-off-outline" text={text(messages.nothingVisible)} />
  );
};
