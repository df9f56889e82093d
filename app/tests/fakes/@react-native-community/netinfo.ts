import {phone} from '../../phone';

let probesThirdParty = true;

export const useNetInfo = () => ({
  details: {isConnectionExpensive: phone.metered},
});

export default {
  configure: options => {
    probesThirdParty = options.reachabilityShouldRun?.() ?? true;
  },
  addEventListener: listener => {
    if (probesThirdParty) {
      throw new Error('On iOS this would send a request to Google.');
    }
    const report = () =>
      listener({isConnected: phone.online, isInternetReachable: false});
    phone.events.on('connection', report);
    report();
    return () => phone.events.off('connection', report);
  },
};
