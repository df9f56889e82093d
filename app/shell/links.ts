import {Navigation} from 'react-native-navigation';
import type {Destination} from '../navigation/destinations';
import {entries, goTo, openFrom} from '../navigation/router';
import {store} from '../store/store';
import {selectWelcomeScreen, WELCOME_STACK_ID} from './welcome';

let waitingForTabs: Destination | null = null;

const follow = (...destination: Destination) => {
  const [name, props] = destination;
  if (!selectWelcomeScreen(store.getState())) {
    void goTo(...destination);
  } else if (entries.get(name)?.beforeSignIn) {
    void openFrom({stackId: WELCOME_STACK_ID}, name, props);
  } else {
    waitingForTabs = destination;
  }
};

/** For when a new root is showing. No link gets past the disclaimer. */
export const releaseLinks = (): void => {
  const waiting = waitingForTabs;
  waitingForTabs = null;
  if (waiting) {
    follow(...waiting);
  }
  Navigation.setLinkingReady(
    selectWelcomeScreen(store.getState()) !== 'Disclaimer',
  );
};

export const listenForLinks = (prefix: string): void => {
  const paths = [...entries].flatMap(([name, {path}]) =>
    path ? [[name, path]] : [],
  );
  Navigation.setLinking({
    prefixes: [prefix],
    config: {screens: Object.fromEntries(paths)},
    onLink: ({path: [{screen, params}], queryParams}) =>
      follow(...([screen, {...queryParams, ...params}] as Destination)),
  });
};
