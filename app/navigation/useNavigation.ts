import {useMemo} from 'react';
import {Navigation} from 'react-native-navigation';
import type {Destination} from './destinations';
import {once} from './once';
import {openFrom, openTab} from './router';
import {useScreenInfo} from './screenContext';
import type {TabId} from './tabs';

interface Navigator {
  open: (...destination: Destination) => Promise<unknown>;
  close: () => Promise<unknown>;
  /** Closes this screen and opens another in its place. */
  replace: (...destination: Destination) => Promise<unknown>;
  openTab: (tab: TabId) => void;
}

export const useNavigation = (): Navigator => {
  const {componentId, place, first} = useScreenInfo();
  return useMemo(() => {
    const covered = first ? place.covers : undefined;
    const close = () =>
      once(`close ${componentId}`, () =>
        covered
          ? Navigation.dismissModal(componentId)
          : Navigation.pop(componentId),
      );
    return {
      open: (...[name, props]) => openFrom(place, name, props),
      close,
      replace: async (...[name, props]) => {
        await close();
        return openFrom(covered ?? place, name, props);
      },
      openTab,
    };
  }, [componentId, place, first]);
};
