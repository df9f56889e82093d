import {type FC, useMemo} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Navigation, type NavigationProps} from 'react-native-navigation';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import type {ScreenEntry, ScreenName} from '../navigation/destinations';
import {entries, type ScreenPassProps} from '../navigation/router';
import {ScreenContext} from '../navigation/screenContext';
import {store} from '../store/store';
import {watchAppearance} from './appearance';
import {ScreenFrame} from './ScreenFrame';
import {screens} from './screens';

const framed = (
  name: ScreenName,
  entry: ScreenEntry,
): FC<NavigationProps & ScreenPassProps> =>
  function Screen({componentId, place, first, viewProps}) {
    const View = entry.view as FC<object>;
    const info = useMemo(
      () => ({componentId, place, first}),
      [componentId, place, first],
    );
    return (
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ScreenContext value={info}>
              <ScreenFrame name={name} entry={entry}>
                <View {...viewProps} />
              </ScreenFrame>
            </ScreenContext>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    );
  };

export const registerScreens = (): void => {
  watchAppearance();
  for (const name of Object.keys(screens) as ScreenName[]) {
    entries.set(name, screens[name]);
    Navigation.registerComponent(name, () => framed(name, screens[name]));
  }
};
