import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Pager, type PagerPosition} from '../../components/photos/Pager';
import {Photo} from '../../components/photos/Photo';
import {messages as postsMessages} from '../../components/posts/messages';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {themedSheet} from '../../theme';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import {Pinchable} from './Pinchable';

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
  useTopBar(text(messages.title));
  const nameOf = (index: number) =>
    text(postsMessages.photo, {number: index + 1, count: photos.length});

  const controls = ({index, turnTo}: PagerPosition) =>
    photos.length > 1 && (
      <Row style={sheet.controls}>
        <IconButton
          repeats
          icon="chevron-left"
          color="onStrip"
          label={text(messages.previous)}
          disabled={index === 0}
          onPress={() => turnTo(index - 1)}
        />
        <Text color="onStrip">{nameOf(index)}</Text>
        <IconButton
          repeats
          icon="chevron-right"
          color="onStrip"
          label={text(messages.next)}
          disabled={index === photos.length - 1}
          onPress={() => turnTo(index + 1)}
        />
      </Row>
    );

  return (
    <Pager
      initialIndex={opened}
      renderOverlay={controls}
      style={sheet.viewer}
      pages={photos.map((source, index) => (
        <Pinchable>
          <Photo
            whole
            uncovered={index === opened}
            source={source}
            label={nameOf(index)}
            style={StyleSheet.absoluteFill}
          />
        </Pinchable>
      ))}
    />
  );
};
