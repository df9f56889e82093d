import {createContext, useContext, useEffect, useEffectEvent} from 'react';
import {Navigation} from 'react-native-navigation';
import {acceptUnplacedTap} from './doubleTap';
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

/** Takes what each button does, by its id. */
export const useBarButtonPress = (
  actions: Partial<Record<string, () => void>>,
): void => {
  const {componentId} = useScreenInfo();
  const press = useEffectEvent((id: string) => {
    if (actions[id] && acceptUnplacedTap(`${componentId} ${id}`)) {
      actions[id]();
    }
  });
  useEffect(() => {
    const listener = Navigation.events().registerComponentListener(
      {navigationButtonPressed: ({buttonId}) => press(buttonId)},
      componentId,
    );
    return () => listener.remove();
  }, [componentId]);
};
