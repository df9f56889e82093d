import type {Sail} from '@sailtrack/core/api/sails';
import {type FC, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Carousel from 'react-native-ui-lib/carousel';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import type {SailEntry} from '../../store/sails';
import {COLUMN_WIDTH, GUTTER} from '../../theme';
import {Chip} from '../../ui/Chip';
import {useSize} from '../../ui/useSize';
import {Photo} from '../photos/Photo';
import {SailTile} from '../sails/SailTile';
import {messages} from './messages';

interface PostPicturesProps {
  sail: Sail | SailEntry | null;
  photos: string[];
}

const MAX_HEIGHT = 440;
const SAIL_WORDS_HEIGHT = 100;

const sheet = StyleSheet.create({
  counter: {position: 'absolute', top: 8, left: GUTTER, pointerEvents: 'none'},
});

/** The sail first, then each photo. */
export const PostPictures: FC<PostPicturesProps> = ({sail, photos}) => {
  const text = useText();
  const {open} = useNavigation();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const minHeight =
    Math.round(Math.min(width * 0.8, MAX_HEIGHT)) +
    (sail ? SAIL_WORDS_HEIGHT : 0);
  // Long or large words make a sail's tile taller, and its photos with it.
  const [tile, onTileLayout] = useSize();
  const size = {height: (sail && tile?.height) || minHeight};
  const [shown, setShown] = useState(0);

  const firstPhoto = sail ? 1 : 0;
  const count = firstPhoto + photos.length;
  const counter = (page: number) =>
    count > 1 && (
      <View aria-hidden>
        <Chip
          tone="overPicture"
          icon="image-multiple-outline"
          label={`${page + 1}/${count}`}
        />
      </View>
    );

  const pages = photos.map((source, index) => (
    <>
      <Photo
        source={source}
        label={text(messages.photo, {number: index + 1, count: photos.length})}
        onPress={() => open('PhotoViewer', {photos, index})}
        style={size}
      />
      <View style={sheet.counter}>{counter(firstPhoto + index)}</View>
    </>
  ));
  if (sail) {
    pages.unshift(
      <View onLayout={onTileLayout}>
        <SailTile
          sail={sail}
          badges={counter(0)}
          onPress={() => open('SailDetail', {sailId: sail.id})}
          style={(count > 1 || !!sail.outline) && {minHeight}}
        />
      </View>,
    );
  }

  if (count < 2) {
    return pages[0];
  }
  const current = Math.min(shown, count - 1);
  return (
    <Carousel
      scrollEventThrottle={50}
      // A browser never ends a scroll, which is what `onChangePage` waits for.
      onScroll={({nativeEvent: {contentOffset, layoutMeasurement}}) =>
        setShown(Math.round(contentOffset.x / layoutMeasurement.width))
      }>
      {pages.map((page, index) => (
        <View key={index} style={{minHeight}}>
          {Math.abs(index - current) <= 1 && page}
        </View>
      ))}
    </Carousel>
  );
};
