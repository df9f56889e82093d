import {type FC, type ReactElement, useRef, useState} from 'react';
import {FlatList, type StyleProp, View, type ViewStyle} from 'react-native';
import {useSize} from '../../ui/useSize';

export interface PagerPosition {
  index: number;
  turnTo: (index: number) => void;
}

interface PagerProps {
  pages: ReactElement[];
  initialIndex?: number;
  /** Drawn over the pages. */
  renderOverlay: (position: PagerPosition) => ReactElement | false;
  style: StyleProp<ViewStyle>;
}

/** Pages that are swiped sideways. Only the one in view and its neighbours are drawn. */
export const Pager: FC<PagerProps> = ({
  pages,
  initialIndex = 0,
  renderOverlay,
  style,
}) => {
  const [size, onLayout] = useSize();
  const [index, setIndex] = useState(initialIndex);
  const list = useRef<FlatList>(null);
  const shownIndex = Math.min(index, pages.length - 1);
  return (
    <View onLayout={onLayout} style={style}>
      {size && (
        <FlatList
          ref={list}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={pages}
          extraData={size}
          keyExtractor={(_, i) => String(i)}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, i) => ({
            index: i,
            length: size.width,
            offset: size.width * i,
          })}
          onScroll={({nativeEvent}) =>
            setIndex(Math.round(nativeEvent.contentOffset.x / size.width))
          }
          renderItem={({item}) => <View style={size}>{item}</View>}
        />
      )}
      {renderOverlay({
        index: shownIndex,
        turnTo: to => list.current?.scrollToIndex({index: to}),
      })}
    </View>
  );
};
