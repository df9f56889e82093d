import {Navigation} from 'react-native-navigation';
import {notifier} from '../device/notifications';
import {startServices} from '../services';
import {startRecorder} from '../services/recorder';
import {storeRestored} from '../store/store';
import {listenForLinks} from './links';
import {registerScreens} from './registerScreens';
import {keepRootCurrent, showRoot} from './root';

export const launch = (linkPrefix: string): void => {
  // At once: Android may be starting this code, with no screen, to hand it a fix.
  startRecorder();
  registerScreens();
  listenForLinks(linkPrefix);
  notifier.onTap(path => Navigation.handleDeepLink(linkPrefix + path));
  const started = storeRestored.then(startServices);
  let watching = false;

  // Android can launch the app again while its JavaScript is still running.
  Navigation.events().registerAppLaunchedListener(async () => {
    await started;
    if (!watching) {
      watching = true;
      keepRootCurrent();
    }
    await showRoot();
  });
};
