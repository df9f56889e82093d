import {createContext, useContext, useEffect, useEffectEvent} from 'react';
import {Navigation} from 'react-native-navigation';
import type {Place} from './router';

export interface ScreenInfo {
  componentId: string;
  place: Place;
  first: boolean;
}

export const ScreenContext = createContext<ScreenInfo>({
  componentId: '',
  place: {stackId: ''},
  first: true,
});

export const useScreenInfo = (): ScreenInfo => useContext(ScreenContext);

export const useBarButtonPress = (
  onPress: (buttonId: string) => void,
): void => {
  const {componentId} = useScreenInfo();
  const press = useEffectEvent(onPress);
  useEffect(() => {
    const listener = Navigation.events().registerComponentListener(
      {navigationButtonPressed: ({buttonId}) => press(buttonId)},
      componentId,
    );
    return () => listener.remove();
  }, [componentId]);
};
