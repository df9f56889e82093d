// For their outbox kinds, which must be known before any screen is.
import './privacy';
import './session/profile';
import './social';
import {hasMetNewerData} from '../device/formats';
import {currentAccount} from '../store/currentAccount';
import {replyRecords} from '../store/replies';
import {startBoats} from './boats';
import {startChartAreas} from './chartAreas';
import {startDaylight} from './daylight';
import {startLive} from './live';
import {startPush} from './push';
import {startSignals} from './start';
import {startSync} from './sync';

/** Starts the work that outlives a screen. Runs once, after the store is read back. */
export const startServices = async (): Promise<void> => {
  // So that the first screen knows the account. Other accounts' replies went at their sign-out.
  await replyRecords.open(currentAccount()).catch(() => {});
  if (hasMetNewerData()) {
    return;
  }
  startDaylight();
  startSignals();
  startBoats();
  // The app does without the areas that it can't list.
  startChartAreas().catch(() => {});
  // Not awaited: the Record button must not wait for a long list of sails.
  void startSync().then(startPush);
  void startLive();
};
