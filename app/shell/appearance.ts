import {useSyncExternalStore} from 'react';
import {Navigation} from 'react-native-navigation';
import type {ScreenInfo} from '../navigation/screenContext';
import {TABS} from '../navigation/tabs';

// Kept outside React, since a screen can appear or be covered before it has mounted.
const showing = new Map<string, boolean>();
const listeners = new Set<() => void>();

const note =
  (isShowing: boolean) =>
  ({componentId}: {componentId: string}) => {
    showing.set(componentId, isShowing);
    listeners.forEach(listener => listener());
  };

export const watchAppearance = (): void => {
  Navigation.events().registerComponentDidAppearListener(note(true));
  Navigation.events().registerComponentDidDisappearListener(note(false));
};

const subscribe = (listener: () => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** On iOS 26 the library selects every tab once at launch, which must not start the chart's GPS. */
const mayMountUnseen = ({place, first}: ScreenInfo) =>
  first && TABS.findIndex(({id}) => id === place.stackId) > 0;

export const useAppearance = (screen: ScreenInfo): boolean =>
  useSyncExternalStore(
    subscribe,
    () => showing.get(screen.componentId) ?? !mayMountUnseen(screen),
  );
