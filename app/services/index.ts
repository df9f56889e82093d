import {startChartAreas} from './chartAreas';
import {startDaylight} from './daylight';
// For its outbox kinds, which must be known before any screen is.
import './social';
import {startLive} from './live';
import {startSignals} from './start';
import {startSync} from './sync';

/** Starts the work that outlives a screen. Runs once, after the store is read back. */
export const startServices = async (): Promise<void> => {
  startDaylight();
  startSignals();
  void startChartAreas();
  // Not awaited: the Record button must not wait for a long list of sails.
  void startSync();
  void startLive();
};
