import type {Sail} from '@sailtrack/core/api/sails';
import type {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import type {SailEntry} from '../../store/sails';
import {COLUMN_WIDTH, GUTTER} from '../../theme';
import {Chip} from '../../ui/Chip';
import {Pager} from '../photos/Pager';
import {Photo} from '../photos/Photo';
import {SailTile} from '../sails/SailTile';
import {VISIBILITY_ICONS} from '../sharing/VisibilityField';
import {messages} from './messages';

interface PostPicturesProps {
  sail: Sail | SailEntry | null;
  photos: string[];
}

const MAX_HEIGHT = 440;

const sheet = StyleSheet.create({
  counter: {position: 'absolute', top: 8, right: GUTTER, pointerEvents: 'none'},
});

/** The sail first, then each photo. */
export const PostPictures: FC<PostPicturesProps> = ({sail, photos}) => {
  const text = useText();
  const {open} = useNavigation();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const size = {height: Math.round(Math.min(width * 0.8, MAX_HEIGHT))};

  const pages = photos.map((source, index) => (
    <Photo
      source={source}
      label={text(messages.photo, {number: index + 1, count: photos.length})}
      onPress={() => open('PhotoViewer', {photos, index})}
      style={size}
    />
  ));
  if (sail) {
    const {id, visibility} = sail;
    pages.unshift(
      <SailTile
        sail={sail}
        badges={
          visibility !== 'public' && (
            <Chip
              tone="overPicture"
              icon={VISIBILITY_ICONS[visibility]}
              label={text(messages[`audience.${visibility}`])}
            />
          )
        }
        onPress={() => open('SailDetail', {sailId: id})}
        style={(sail.outline || photos.length > 0) && size}
      />,
    );
  }

  if (pages.length < 2) {
    return pages[0];
  }
  return (
    <Pager
      pages={pages}
      style={size}
      renderOverlay={({index}) => (
        <View aria-hidden style={sheet.counter}>
          <Chip
            tone="overPicture"
            icon="image-multiple-outline"
            label={`${index + 1}/${pages.length}`}
          />
        </View>
      )}
    />
  );
};
