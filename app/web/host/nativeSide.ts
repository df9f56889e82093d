// The navigation library's JavaScript runs unchanged in a browser. This stands where its native half would.
import type {ComponentType} from 'react';
import {Navigation} from 'react-native-navigation';
import {
  type HostOptions,
  layoutActions,
  type LayoutNode,
  layoutStore,
} from './layout';

type ScreenComponent = ComponentType<{componentId: string}>;
type Listener = (event?: object) => void;

const listeners = new Map<string, Set<Listener>>();
const providers = new Map<string, () => ScreenComponent>();
const components = new Map<string, ScreenComponent>();

export const screenComponent = (name: string): ScreenComponent => {
  if (!components.has(name)) {
    components.set(name, providers.get(name)!());
  }
  return components.get(name)!;
};

type EventName =
  'ComponentDidAppear' | 'ComponentDidDisappear' | 'NavigationButtonPressed';

export const emit = (
  name: EventName,
  event: {componentId: string; buttonId?: string},
): void =>
  listeners
    .get(`register${name}Listener`)
    ?.forEach(listener => listener(event));

const {dispatch} = layoutStore;

const commands = {
  setRoot: async (_: string, {root}: {root: LayoutNode}) =>
    dispatch(layoutActions.rootSet(root)),
  push: async (_: string, id: string, screen: LayoutNode) =>
    dispatch(layoutActions.pushed({id, screen})),
  pop: async (_: string, id: string) => dispatch(layoutActions.popped(id)),
  showModal: async (_: string, stack: LayoutNode) =>
    dispatch(layoutActions.modalShown(stack)),
  dismissModal: async (_: string, id: string) =>
    dispatch(layoutActions.modalDismissed(id)),
  mergeOptions: (id: string, options: HostOptions) =>
    dispatch(layoutActions.optionsMerged({id, options})),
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
