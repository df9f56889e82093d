import {type FC, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useText} from '../../locale/text';
import {GUTTER} from '../../theme';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';

interface PostTextProps {
  words: string;
}

const FOLDED_LINES = 4;
/** Judged by length, since a browser does not tell how many lines a text has taken. */
const LONG_TEXT = 280;

const sheet = StyleSheet.create({
  text: {paddingHorizontal: GUTTER, paddingBottom: 12},
});

export const PostText: FC<PostTextProps> = ({words}) => {
  const text = useText();
  const [unfolded, setUnfolded] = useState(false);
  const long =
    words.length > LONG_TEXT || words.split('\n').length > FOLDED_LINES + 1;
  if (unfolded || !long) {
    return <Text style={sheet.text}>{words}</Text>;
  }
  return (
    <Touchable onPress={() => setUnfolded(true)} style={sheet.text}>
      <Text numberOfLines={FOLDED_LINES}>{words}</Text>
      <Text variant="strong" color="accent">
        {text(messages.more)}
      </Text>
    </Touchable>
  );
};
