import {clamp} from '@sailtrack/core/maths';
import {
  type FC,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import {
  Animated,
  type GestureResponderEvent,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {TOUCH_TARGET} from '../../theme';
import {Bezel} from '../Bezel';
import {Page} from '../Page';
import {useSize} from '../useSize';
import {useGivingWay} from './useGivingWay';

export interface StageHandle {
  /** Brings the chart into view, and keeps the reader's place. */
  showChart: () => void;
  toTop: () => void;
}

interface StageLayoutProps {
  ref?: Ref<StageHandle>;
  /** These two stay in view, in a `Bezel`. */
  tabs?: ReactNode;
  chips?: ReactNode;
  /** It fills its parent. */
  chart: ReactNode;
  /** The instruments under the chart, in a `Bezel`. */
  deck: ReactNode;
  /** The chart takes the reading's room too. */
  enlarged?: boolean;
  /** What there is to read. */
  children: ReactNode;
}

const CHART_SHARE = 0.43;
const MIN_CHART = 110;
/** Enough to see that there is more, and to put a thumb on. */
const MIN_READING = 72;
const FULL_DECK_FROM_HEIGHT = 600;

/** `stacked` on a phone; `beside` on its side; `wide` on a laptop, where the deck has room for every plot. */
export const useStageShape = () => {
  const {width, height, fontScale} = useWindowDimensions();
  if (width <= height) {
    return 'stacked';
  }
  return height / fontScale < FULL_DECK_FROM_HEIGHT ? 'beside' : 'wide';
};

const sheet = StyleSheet.create({
  fill: {flex: 1},
  clipped: {flex: 1, overflow: 'hidden'},
  row: {flex: 1, flexDirection: 'row'},
  stage: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  reading: {width: '45%', maxWidth: 480},
  foot: {paddingBottom: 24},
});

const Stacked: FC<StageLayoutProps> = ({
  ref,
  tabs,
  chips,
  chart,
  deck,
  enlarged,
  children,
}) => {
  const frame = useRef<View>(null);
  const page = useRef<ScrollView>(null);
  const touchedY = useRef(Infinity);
  const [room, onRoomLayout] = useSize();
  const [deckSize, onDeckLayout] = useSize();
  const [chipsSize, onChipsLayout] = useSize();
  const deckHeight = deckSize?.height ?? 0;
  const chipsHeight = chips ? (chipsSize?.height ?? TOUCH_TARGET) : 0;
  const spare = (room?.height ?? 0) - deckHeight - chipsHeight;
  const chartHeight = Math.max(
    MIN_CHART,
    Math.round(
      enlarged
        ? spare
        : Math.min((room?.height ?? 0) * CHART_SHARE, spare - MIN_READING),
    ),
  );
  const travel = chartHeight + deckHeight;
  const {translateY, onScroll, bringBack} = useGivingWay(travel);

  useEffect(() => {
    if (enlarged) {
      bringBack(0);
    }
  }, [enlarged, bringBack]);

  useImperativeHandle(ref, () => ({
    toTop: () => page.current?.scrollTo({y: 0, animated: false}),
    showChart: () =>
      frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) => {
        // A row that was tapped high on the screen moves down, clear of the chart.
        const clearY = pageY + travel + chipsHeight + TOUCH_TARGET;
        const upBy = clamp(clearY - touchedY.current, 0, travel);
        touchedY.current = Infinity;
        page.current?.scrollTo({y: bringBack(upBy), animated: false});
      }),
  }));

  const noteTouch = ({nativeEvent}: GestureResponderEvent) => {
    touchedY.current = nativeEvent.pageY;
    return false;
  };

  // The chart lies over the page and not in it, so that a drag on either is never taken by the other.
  return (
    <View style={sheet.fill}>
      <Bezel>{tabs}</Bezel>
      <View ref={frame} onLayout={onRoomLayout} style={sheet.clipped}>
        <Animated.View style={[sheet.stage, {transform: [{translateY}]}]}>
          <View style={{height: chartHeight}}>{room && deckSize && chart}</View>
          <Bezel onLayout={onDeckLayout}>{deck}</Bezel>
          <Bezel onLayout={onChipsLayout}>{chips}</Bezel>
        </Animated.View>
        <Animated.ScrollView
          ref={page}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={1}
          onScroll={onScroll}>
          <View
            onStartShouldSetResponderCapture={noteTouch}
            style={[sheet.foot, {paddingTop: travel + chipsHeight}]}>
            {children}
          </View>
        </Animated.ScrollView>
      </View>
    </View>
  );
};

const SideBySide: FC<StageLayoutProps> = ({
  ref,
  tabs,
  chips,
  chart,
  deck,
  children,
}) => {
  const page = useRef<ScrollView>(null);
  const wide = useStageShape() === 'wide';
  useImperativeHandle(ref, () => ({
    toTop: () => page.current?.scrollTo({y: 0, animated: false}),
    showChart: () => {},
  }));
  return (
    <View style={sheet.fill}>
      <View style={sheet.row}>
        <View style={sheet.fill}>
          {chart}
          {!wide && <Bezel>{deck}</Bezel>}
        </View>
        <View style={sheet.reading}>
          <Bezel>
            {tabs}
            {chips}
          </Bezel>
          <Page ref={page}>{children}</Page>
        </View>
      </View>
      {wide && <Bezel>{deck}</Bezel>}
    </View>
  );
};

/** A chart, its instruments and a page to read. On a phone the chart gives way as the page scrolls. */
export const StageLayout: FC<StageLayoutProps> = props =>
  useStageShape() === 'stacked' ? (
    <Stacked {...props} />
  ) : (
    <SideBySide {...props} />
  );
