import type {Sail} from '@sailtrack/core/api/sails';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import type {SailEntry} from '../../store/sails';
import {GUTTER, RADIUS} from '../../theme';
import {Row} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {TrackPicture} from '../map';
import {Photo} from '../photos/Photo';
import {messages} from './messages';

interface PostThumbnailsProps {
  sail: Sail | SailEntry | null;
  photos: string[];
}

/** Takes back most of the margin that a tile leaves round its track. */
const CLOSER = {top: -11, right: -11, bottom: -11, left: -11};

const sheet = StyleSheet.create({
  thumbnail: {width: 64, height: 64, borderRadius: RADIUS, overflow: 'hidden'},
  photos: {flexWrap: 'wrap', paddingHorizontal: GUTTER, paddingBottom: 4},
});

export const PostThumbnails: FC<PostThumbnailsProps> = ({sail, photos}) => {
  const text = useText();
  const format = useFormat();
  const {open} = useNavigation();
  return (
    <>
      <Row gap={4} style={sheet.photos}>
        {photos.map((source, index) => (
          <Photo
            key={index}
            small
            source={source}
            label={text(messages.photo, {
              number: index + 1,
              count: photos.length,
            })}
            onPress={() => open('PhotoViewer', {photos, index})}
            style={sheet.thumbnail}
          />
        ))}
      </Row>
      {sail && (
        <ListRow
          leading={
            <View style={sheet.thumbnail}>
              <TrackPicture outline={sail.outline} insets={CLOSER} />
            </View>
          }
          title={sail.title}
          subtitle={
            sail.startedAt === null
              ? undefined
              : `${format.distance(sail.distanceNm)} · ${format.duration(sail.durationS)}`
          }
          onPress={() => open('SailDetail', {sailId: sail.id})}
        />
      )}
    </>
  );
};
