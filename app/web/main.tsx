import {createRoot} from 'react-dom/client';
import {Provider} from 'react-redux';
import {launch} from '../launch';
import {store} from '../store/store';
import {followWithHistory, LINK_PREFIX} from './host/history';
import {Host} from './host/Host';
import {replaceNativeSide} from './host/nativeSide';

replaceNativeSide();
followWithHistory();
launch(LINK_PREFIX);

createRoot(document.getElementById('root')!).render(
  <Provider store={store}>
    <Host />
  </Provider>,
);
