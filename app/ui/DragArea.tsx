import {clamp} from '@sailtrack/core/maths';
import {type FC, type ReactNode, useLayoutEffect, useMemo, useRef} from 'react';
import {View, type ViewProps} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

/** Where the finger is, from 0 at the left or top to 1 at the right or bottom. */
export interface Touch {
  x: number;
  y: number;
}

interface DragHandlers {
  onGrab?: (touch: Touch) => void;
  onDrag: (touch: Touch) => void;
  onRelease?: () => void;
}

interface DragAreaProps extends DragHandlers, ViewProps {
  /** Leaves up and down to the page that scrolls behind it. */
  sidewaysOnly?: boolean;
  children: ReactNode;
}

const SLOP = 6;

const share = (part: number, whole: number) => clamp(part / whole, 0, 1);

/** Follows a finger that taps or drags. */
export const DragArea: FC<DragAreaProps> = ({
  onGrab,
  onDrag,
  onRelease,
  sidewaysOnly,
  ...props
}) => {
  const size = useRef({width: 1, height: 1});
  const handlers = useRef<DragHandlers>({onDrag});
  useLayoutEffect(() => {
    handlers.current = {onGrab, onDrag, onRelease};
  });

  const gesture = useMemo(() => {
    const touchOf = ({x, y}: Touch) => ({
      x: share(x, size.current.width),
      y: share(y, size.current.height),
    });
    const drag = (event: Touch) => handlers.current.onDrag(touchOf(event));
    // A pan starts only after some way, and a flick may by then be nearer another handle.
    let pressed: Touch = {x: 0, y: 0};
    const press = (event: Touch) => void (pressed = touchOf(event));
    const grab = (event: Touch) => {
      handlers.current.onGrab?.(pressed);
      drag(event);
    };
    const release = () => handlers.current.onRelease?.();
    const pan = Gesture.Pan()
      .runOnJS(true)
      .onBegin(press)
      .onStart(grab)
      .onUpdate(drag)
      .onEnd(release);
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(SLOP)
      .onBegin(press)
      .onStart(grab)
      .onEnd(release);
    return Gesture.Race(
      sidewaysOnly ? pan.activeOffsetX([-SLOP, SLOP]) : pan.minDistance(1),
      tap,
    );
  }, [sidewaysOnly]);

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={sidewaysOnly ? 'pan-y' : 'none'}>
      <View
        accessible
        collapsable={false}
        onLayout={({nativeEvent}) => (size.current = nativeEvent.layout)}
        {...props}
      />
    </GestureDetector>
  );
};
