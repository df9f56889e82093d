import type {FC} from 'react';
import {SendingBanner} from '../components/race/SendingBanner';
import {RecordingBanner} from '../components/recording/RecordingBanner';
import {OfflineBand} from '../components/sync/OfflineBand';
import {PrivacyBand} from '../components/sync/PrivacyBand';
import type {ScreenName} from '../navigation/destinations';
import {entries} from '../navigation/router';
import {selectRecordingStatus} from '../store/recording';
import {useStoreState} from '../store/store';

interface BannersProps {
  screen: ScreenName;
}

/** What shows under the top bar of every screen. */
export const Banners: FC<BannersProps> = ({screen}) => {
  const entry = entries.get(screen);
  const underWay = useStoreState(selectRecordingStatus) !== null;
  const busy =
    entry?.modal || (screen === 'Record' ? underWay : entry?.ownInstruments);
  return (
    <>
      <RecordingBanner withStrip={!entry?.ownInstruments} />
      <SendingBanner />
      {(entry?.needsAccount || screen === 'Profile') && <OfflineBand />}
      {!busy && screen !== 'PrivacyStatus' && <PrivacyBand />}
    </>
  );
};
