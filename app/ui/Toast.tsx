import {type FC, useEffect} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';
import {errorText} from '../locale/errorText';
import {store, useStoreState} from '../store/store';
import {selectToast, toastChanged} from '../store/toast';
import {GUTTER, RADIUS, themedSheet} from '../theme';
import {Text} from './Text';

const SHOWN_MS = 5000;

/** A passing word at the foot of whichever screen is showing. */
export const showToast = (text: string): void => {
  store.dispatch(toastChanged(text));
  // iOS has no live regions.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(text);
  }
};

export const showError = (error: unknown): void => showToast(errorText(error));

const useSheet = themedSheet(({colors}) => ({
  toast: {
    position: 'absolute',
    bottom: 80,
    alignSelf: 'center',
    maxWidth: 480,
    marginHorizontal: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.bar,
    pointerEvents: 'none',
  },
}));

export const Toast: FC = () => {
  const sheet = useSheet();
  const text = useStoreState(selectToast);

  useEffect(() => {
    if (text) {
      const timer = setTimeout(
        () => store.dispatch(toastChanged(null)),
        SHOWN_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [text]);

  return (
    !!text && (
      <View role="alert" aria-live="polite" style={sheet.toast}>
        <Text color="onBar">{text}</Text>
      </View>
    )
  );
};
