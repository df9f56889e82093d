import {useEffect} from 'react';
import {Navigation} from 'react-native-navigation';
import {common} from '../locale/messages';
import {useText} from '../locale/text';
import {barIcon} from '../navigation/barIcons';
import {useBarButtonPress, useScreenInfo} from '../navigation/screenContext';
import {backTakeover} from '../navigation/useBackPress';
import {useNavigation} from '../navigation/useNavigation';
import {useTheme} from '../theme';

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

  useBarButtonPress({[CLOSE_ID]: () => (backTakeover(componentId) ?? close)()});
};
