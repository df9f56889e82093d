import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSize} from '../../ui/useSize';

interface PinchableProps {
  children: ReactNode;
}

const sheet = StyleSheet.create({fill: {flex: 1}});

/** Grows round two spreading fingers, and settles back when they lift. */
export const Pinchable: FC<PinchableProps> = ({children}) => {
  const [size, onLayout] = useSize();
  const {width = 0, height = 0} = size ?? {};
  const scale = useSharedValue(1);
  const focus = useSharedValue({x: 0, y: 0});

  const pinch = Gesture.Pinch()
    .onUpdate(event => {
      scale.value = Math.max(1, event.scale);
      focus.value = {x: event.focalX - width / 2, y: event.focalY - height / 2};
    })
    .onFinalize(() => {
      scale.value = withTiming(1);
    });

  const zoom = useAnimatedStyle(
    () => ({
      transform: [
        {translateX: focus.value.x * (1 - scale.value)},
        {translateY: focus.value.y * (1 - scale.value)},
        {scale: scale.value},
      ],
    }),
    [focus, scale],
  );

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <Animated.View onLayout={onLayout} style={sheet.fill}>
        <Animated.View style={[sheet.fill, zoom]}>{children}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
};
