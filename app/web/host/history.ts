// Keeps one browser history entry for each screen that Back leads through.
import {type Layout, Navigation} from 'react-native-navigation';
import type {ScreenName} from '../../navigation/destinations';
import {entries, type ScreenPassProps} from '../../navigation/router';
import {HARDWARE_BACK_ID} from '../../navigation/useBackPress';
import {layoutActions, layoutStore, trailOf} from './layout';
import {emit} from './nativeSide';

export const LINK_PREFIX = location.origin + import.meta.env.BASE_URL;

const addLink = (layout: Layout): Layout => {
  for (const {component} of [
    layout,
    ...(layout.bottomTabs?.children ?? []),
  ].flatMap(node => node.stack?.children ?? [node])) {
    if (component) {
      const props: Record<string, unknown> = {
        ...(component.passProps as ScreenPassProps).viewProps,
      };
      const link = entries
        .get(component.name as ScreenName)
        ?.path?.replace(/:(\w+)/g, (_, prop) =>
          encodeURIComponent(String(props[prop])),
        );
      component.options = Object.assign({}, component.options, {link});
    }
  }
  return layout;
};

const trail = () => trailOf(layoutStore.getState());

/** As Android's button does: a screen that wants to ask first is only told. */
export const goBack = (): void => {
  const {id, data} = trail().at(-1)!;
  const opensModal =
    layoutStore.getState().modals.at(-1)?.children[0].id === id;
  if (data.options?.hardwareBackButton?.popStackOnPress === false) {
    emit('NavigationButtonPressed', {
      componentId: id,
      buttonId: HARDWARE_BACK_ID,
    });
  } else if (opensModal) {
    layoutActions.modalDismissed(id);
  } else {
    layoutActions.popped(id);
  }
};

const historyDepth = (): number => history.state?.depth ?? 0;
let travelling = false;

const matchHistory = () => {
  const links = trail().map(({data}) => data.options?.link);
  const depth = links.length - 1;
  if (travelling || depth < 0) {
    return;
  }
  if (depth < historyDepth()) {
    travelling = true;
    history.go(depth - historyDepth());
    return;
  }
  const link = links.findLast(Boolean);
  const url = link ? LINK_PREFIX + link : location.href;
  while (historyDepth() < depth) {
    history.pushState({depth: historyDepth() + 1}, '', url);
  }
  if (url !== location.href) {
    history.replaceState({depth}, '', url);
  }
};

const onTravel = () => {
  const screensBack = trail().length - 1 - historyDepth();
  if (!travelling && screensBack <= 0) {
    // Forward: the screen is gone, so its link opens it anew.
    const url = location.href;
    history.replaceState({depth: historyDepth() + screensBack}, '');
    Navigation.handleDeepLink(url);
  } else if (!travelling) {
    travelling = true;
    Array.from({length: screensBack}).forEach(goBack);
  }
  travelling = false;
  matchHistory();
};

export const followWithHistory = (): void => {
  history.replaceState({depth: 0}, '');
  Navigation.addLayoutProcessor(addLink);
  layoutStore.subscribe(matchHistory);
  addEventListener('popstate', onTravel);
};
