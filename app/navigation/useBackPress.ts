import {useEffect} from 'react';
import {Navigation} from 'react-native-navigation';
import {useBarButtonPress, useScreenInfo} from './screenContext';

/** The library's own ids for the bar's arrow and for Android's button. */
export const BACK_ARROW_ID = 'RNN.back';
export const HARDWARE_BACK_ID = 'RNN.hardwareBackButton';

/** Takes over every way of going back, so that a screen can ask first. */
export const useBackPress = (onBack: () => void): void => {
  const {componentId} = useScreenInfo();

  useEffect(() => {
    const allow = (allowed: boolean) =>
      Navigation.mergeOptions(componentId, {
        popGesture: allowed,
        topBar: {backButton: {popStackOnPress: allowed}},
        hardwareBackButton: {
          popStackOnPress: allowed,
          dismissModalOnPress: allowed,
        },
      });
    allow(false);
    return () => allow(true);
  }, [componentId]);

  useBarButtonPress(id => {
    if (id === BACK_ARROW_ID || id === HARDWARE_BACK_ID) {
      onBack();
    }
  });
};
