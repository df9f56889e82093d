import {Navigation} from 'react-native-navigation';
import {entries, goTo} from './router';
import type {Destination} from './screens';

export const listenForLinks = (prefix: string): void => {
  const paths = [...entries].flatMap(([name, {path}]) =>
    path ? [[name, path]] : [],
  );
  Navigation.setLinking({
    prefixes: [prefix],
    config: {screens: Object.fromEntries(paths)},
    onLink: ({path: [{screen, params}], queryParams}) =>
      goTo(...([screen, {...queryParams, ...params}] as Destination)),
  });
};
