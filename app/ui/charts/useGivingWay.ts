import {useMemo, useRef, useState} from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
} from 'react-native';

const useNativeDriver = Platform.OS !== 'web';
const RETURN_MS = 220;

/** A header that a page pushes up by as much as `travel`, and that can come back over it at any point. */
export const useGivingWay = (travel: number) => {
  const [scrolled] = useState(() => new Animated.Value(0));
  // Where the page was when the header last came back.
  const [anchor] = useState(() => new Animated.Value(0));
  const now = useRef({scrolledY: 0, anchorY: 0});

  return useMemo(() => {
    const anchorAt = (y: number) => {
      now.current.anchorY = y;
      anchor.setValue(y);
    };
    const listener = ({
      nativeEvent,
    }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const y = Math.max(0, nativeEvent.contentOffset.y);
      const {anchorY} = now.current;
      now.current.scrolledY = y;
      // A browser rounds the place that it is told to go to.
      if (y < anchorY - 1) {
        anchorAt(y);
      } else if (anchorY > 0 && y > anchorY + travel) {
        // Gone again, it stays away until the top of the page.
        anchorAt(0);
      }
    };
    return {
      translateY: Animated.subtract(scrolled, anchor).interpolate({
        inputRange: [0, travel],
        outputRange: [0, -travel],
        extrapolate: 'clamp',
      }),
      onScroll: Animated.event(
        [{nativeEvent: {contentOffset: {y: scrolled}}}],
        {
          useNativeDriver,
          listener,
        },
      ),
      /** Brings it back, for a page that is about to scroll up by `upBy`. Gives where the page is then. */
      bringBack: (upBy: number) => {
        const {scrolledY, anchorY} = now.current;
        const toValue = Math.max(0, scrolledY - upBy);
        anchor.setValue(Math.max(anchorY, toValue - travel));
        now.current = {scrolledY: toValue, anchorY: toValue};
        Animated.timing(anchor, {
          toValue,
          duration: RETURN_MS,
          useNativeDriver,
        }).start();
        return toValue;
      },
    };
  }, [anchor, scrolled, travel]);
};
