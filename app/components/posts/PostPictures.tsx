import type {Sail} from '@sailtrack/core/api/sails';
import {type FC, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Carousel from 'react-native-ui-lib/carousel';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import type {SailEntry} from '../../store/sails';
import {COLUMN_WIDTH, GUTTER} from '../../theme';
import {Chip} from '../../ui/Chip';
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
  counter: {
    position: 'absolute',
    top: 48,
    right: GUTTER,
    pointerEvents: 'none',
  },
});

/** The sail first, then each photo. */
export const PostPictures: FC<PostPicturesProps> = ({sail, photos}) => {
  const text = useText();
  const {open} = useNavigation();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const height = Math.round(Math.min(width * 0.8, MAX_HEIGHT));
  const size = {height: height + (sail ? SAIL_WORDS_HEIGHT : 0)};

  const [shown, setShown] = useState(0);

  const pages = photos.map((source, index) => (
    <Photo
      source={source}
      label={text(messages.photo, {number: index + 1, count: photos.length})}
      onPress={() => open('PhotoViewer', {photos, index})}
      style={size}
    />
  ));
  if (sail) {
    pages.unshift(
      <SailTile
        sail={sail}
        onPress={() => open('SailDetail', {sailId: sail.id})}
        style={
          photos.length > 0 ? size : sail.outline && {minHeight: size.height}
        }
      />,
    );
  }

  if (pages.length < 2) {
    return pages[0];
  }
  const current = Math.min(shown, pages.length - 1);
  return (
    <View>
      <Carousel
        scrollEventThrottle={50}
        // A browser never ends a scroll, which is what `onChangePage` waits for.
        onScroll={({nativeEvent: {contentOffset, layoutMeasurement}}) =>
          setShown(Math.round(contentOffset.x / layoutMeasurement.width))
        }>
        {pages.map((page, index) => (
          <View key={index} style={size}>
            {Math.abs(index - current) <= 1 && page}
          </View>
        ))}
      </Carousel>
      <View aria-hidden style={sheet.counter}>
        <Chip
          tone="overPicture"
          icon="image-multiple-outline"
          label={`${current + 1}/${pages.length}`}
        />
      </View>
    </View>
  );
};
