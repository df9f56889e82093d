import type {FC} from 'react';
import type {ScreenName} from './screens';

interface BannersProps {
  screen: ScreenName;
}

/** What shows under the top bar of every screen. */
export const Banners: FC<BannersProps> = () => <></>;
