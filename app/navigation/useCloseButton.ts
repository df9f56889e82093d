import {useEffect} from 'react';
import {Navigation} from 'react-native-navigation';
import {common} from '../components/messages';
import {useText} from '../helpers/locale';
import {useTheme} from '../helpers/theme';
import {barIcon} from './barIcons';
import {useBarButtonPress, useScreenInfo} from './screenContext';
import {backTakeover} from './useBackPress';
import {useNavigation} from './useNavigation';

const CLOSE_ID = 'closeModal';

/** A modal has no back arrow, and an iPhone no back button: one that fails to load still needs a way out. */
export const useCloseButton = (): void => {
  const {componentId, place, first} = useScreenInfo();
  const {close} = useNavigation();
  const accessibilityLabel = useText()(common.close);
  const color = useTheme().colors.onBar;
  const wanted = first && place.covers !== undefined;

  useEffect(() => {
    if (wanted) {
      const leftButtons = [
        {id: CLOSE_ID, icon: barIcon('close'), accessibilityLabel, color},
      ];
      Navigation.mergeOptions(componentId, {topBar: {leftButtons}});
    }
  }, [componentId, wanted, accessibilityLabel, color]);

  useBarButtonPress(id => {
    if (id === CLOSE_ID) {
      (backTakeover(componentId) ?? close)();
    }
  });
};
