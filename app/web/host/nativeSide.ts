// The navigation library's JavaScript runs unchanged in a browser. This stands where its native half would.
import memoize from 'lodash/memoize';
import type {ComponentType} from 'react';
import {Navigation} from 'react-native-navigation';
import {type HostOptions, layoutActions, type LayoutNode} from './layout';

type ScreenComponent = ComponentType<{componentId: string}>;
type Listener = (event?: object) => void;

const listeners = new Map<string, Set<Listener>>();
const providers = new Map<string, () => ScreenComponent>();

export const screenComponent = memoize((name: string) =>
  providers.get(name)!(),
);

type EventName =
  'ComponentDidAppear' | 'ComponentDidDisappear' | 'NavigationButtonPressed';

export const emit = (
  name: EventName,
  event: {componentId: string; buttonId?: string},
): void =>
  listeners
    .get(`register${name}Listener`)
    ?.forEach(listener => listener(event));

const commands = {
  setRoot: async (_: string, {root}: {root: LayoutNode}) =>
    layoutActions.rootSet(root),
  push: async (_: string, id: string, screen: LayoutNode) =>
    layoutActions.pushed({id, screen}),
  pop: async (_: string, id: string) => layoutActions.popped(id),
  showModal: async (_: string, stack: LayoutNode) =>
    layoutActions.modalShown(stack),
  dismissModal: async (_: string, id: string) =>
    layoutActions.modalDismissed(id),
  mergeOptions: (id: string, options: HostOptions) =>
    layoutActions.optionsMerged({id, options}),
  // The host's bars read the theme themselves.
  setDefaultOptions: () => {},
};

const register = (method: string) => (listener: Listener) => {
  if (method === 'registerAppLaunchedListener') {
    listener();
  }
  listeners.set(method, (listeners.get(method) ?? new Set()).add(listener));
  return {remove: () => listeners.get(method)?.delete(listener)};
};

export const replaceNativeSide = (): void => {
  const events = new Proxy({}, {get: (_, method: string) => register(method)});
  const registry = {
    registerComponent: (name: string, provider: () => ScreenComponent) =>
      providers.set(name, provider),
  };
  Navigation.mockNativeComponents(
    ...([commands, events, registry] as unknown as Parameters<
      typeof Navigation.mockNativeComponents
    >),
  );
};
