import {selectAccount} from './session';
import {store} from './store';

export {dispatchFor, isCurrent} from './records';

export const currentAccount = () => selectAccount(store.getState());
