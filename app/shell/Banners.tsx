import type {FC} from 'react';
import {SendingBanner} from '../components/race/SendingBanner';
import {RecordingBanner} from '../components/recording/RecordingBanner';
import {OfflineBand} from '../components/sync/OfflineBand';
import type {ScreenName} from '../navigation/destinations';
import {entries} from '../navigation/router';

interface BannersProps {
  screen: ScreenName;
}

/** What shows under the top bar of every screen. */
export const Banners: FC<BannersProps> = ({screen}) => (
  <>
    <RecordingBanner withStrip={!entries.get(screen)?.ownInstruments} />
    <SendingBanner />
    {(entries.get(screen)?.needsAccount || screen === 'Profile') && (
      <OfflineBand />
    )}
  </>
);
