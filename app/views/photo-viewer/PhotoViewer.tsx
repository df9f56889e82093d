import {type FC, useRef, useState} from 'react';
import {View} from 'react-native';
import {Gallery, type GalleryRefType} from 'react-native-zoom-toolkit';
import {Photo} from '../../components/photos/Photo';
import {messages as postsMessages} from '../../components/posts/messages';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {themedSheet} from '../../theme';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {useSize} from '../../ui/useSize';
import {messages} from './messages';

interface PhotoViewerProps {
  photos: string[];
  index: number;
}

const useSheet = themedSheet(({colors}) => ({
  viewer: {flex: 1, backgroundColor: colors.bar},
  controls: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    justifyContent: 'center',
    backgroundColor: colors.strip,
  },
}));

export const PhotoViewer: FC<PhotoViewerProps> = ({photos, index: opened}) => {
  const sheet = useSheet();
  const text = useText();
  const [size, onLayout] = useSize();
  const [index, setIndex] = useState(opened);
  const [uncovered, setUncovered] = useState([opened]);
  const gallery = useRef<GalleryRefType>(null);
  useTopBar(text(messages.title));
  const nameOf = (at: number) =>
    text(postsMessages.photo, {number: at + 1, count: photos.length});

  return (
    <View onLayout={onLayout} style={sheet.viewer}>
      {size && (
        <Gallery
          ref={gallery}
          data={photos}
          initialIndex={opened}
          windowSize={3}
          tapOnEdgeToItem={false}
          onIndexChange={setIndex}
          // The gallery takes every touch, also one on a photo's night cover.
          onTap={(_, at) => setUncovered(before => [...before, at])}
          renderItem={(source, at) => (
            <Photo
              whole
              uncovered={uncovered.includes(at)}
              source={source}
              label={nameOf(at)}
              style={size}
            />
          )}
        />
      )}
      {photos.length > 1 && (
        <Row style={sheet.controls}>
          <IconButton
            repeats
            icon="chevron-left"
            color="onStrip"
            label={text(messages.previous)}
            disabled={index === 0}
            onPress={() => gallery.current?.setIndex(index - 1)}
          />
          <Text color="onStrip">{nameOf(index)}</Text>
          <IconButton
            repeats
            icon="chevron-right"
            color="onStrip"
            label={text(messages.next)}
            disabled={index === photos.length - 1}
            onPress={() => gallery.current?.setIndex(index + 1)}
          />
        </Row>
      )}
    </View>
  );
};
