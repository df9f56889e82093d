import './dragIsNoClick';
import {createRoot} from 'react-dom/client';
import {Provider} from 'react-redux';
import {launch} from '../shell/launch';
import {persistor, store} from '../store/store';
import {followWithHistory, LINK_PREFIX} from './host/history';
import {Host} from './host/Host';
import {replaceNativeSide} from './host/nativeSide';
import {claimTab} from './oneTab';
import {OpenElsewhere} from './OpenElsewhere';

persistor.pause();

void claimTab().then(claimed => {
  if (claimed) {
    persistor.persist();
    replaceNativeSide();
    followWithHistory();
    launch(LINK_PREFIX);
  }
  createRoot(document.getElementById('root')!).render(
    <Provider store={store}>{claimed ? <Host /> : <OpenElsewhere />}</Provider>,
  );
});
