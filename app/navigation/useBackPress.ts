import {useEffect, useEffectEvent} from 'react';
import {Navigation} from 'react-native-navigation';
import {useBarButtonPress, useScreenInfo} from './screenContext';

/** The library's own ids for the bar's arrow and for Android's button. */
const BACK_ARROW_ID = 'RNN.back';
export const HARDWARE_BACK_ID = 'RNN.hardwareBackButton';

const takeovers = new Map<string, () => void>();

/** What a screen wants done in place of going back, if anything. */
export const backTakeover = (componentId: string) => takeovers.get(componentId);

/** Takes over every way of going back, so that a screen can ask first. */
export const useBackPress = (onBack: () => void): void => {
  const {componentId} = useScreenInfo();
  const back = useEffectEvent(onBack);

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
    takeovers.set(componentId, () => back());
    return () => {
      takeovers.delete(componentId);
      allow(true);
    };
  }, [componentId]);

  useBarButtonPress({[BACK_ARROW_ID]: onBack, [HARDWARE_BACK_ID]: onBack});
};
