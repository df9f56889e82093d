import type {Post} from '@sailtrack/core/api/social';
import {MAX_COMMENT_LENGTH} from '@sailtrack/core/limits';
import {type FC, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {addComment} from '../../services/social';
import {selectUserId} from '../../store/session';
import {useStoreState} from '../../store/store';
import {GUTTER, themedSheet, TOUCH_TARGET} from '../../theme';
import {messages as formsMessages} from '../../ui/forms/messages';
import {TextBox} from '../../ui/forms/TextBox';
import {IconButton} from '../../ui/IconButton';
import {Icon} from '../../ui/icons/Icon';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {showError} from '../../ui/Toast';
import {messages} from './messages';

interface ComposerProps {
  post: Post;
  at?: string;
  onSend: () => void;
}

/** Four lines, which leaves some of the conversation in view above a keyboard. */
const MAX_HEIGHT = 112;

/** What was typed and not sent is there on coming back, as from a look at the sail. */
const drafts = new Map<string, string>();

const useSheet = themedSheet(({colors}) => ({
  bar: {borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.outline},
  line: {paddingLeft: GUTTER, paddingRight: 4},
  pin: {backgroundColor: colors.accentSoft},
  writing: {alignItems: 'flex-end', paddingVertical: 4},
  box: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: MAX_HEIGHT,
    paddingVertical: 13,
    borderBottomWidth: 0,
    fontSize: 16,
    lineHeight: 22,
  },
  fault: {paddingBottom: 8},
}));

export const Composer: FC<ComposerProps> = ({post, at, onSend}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const draftKey = `${useStoreState(selectUserId)} ${post.id}`;
  const [typed, setTyped] = useState(drafts.get(draftKey) ?? '');
  const [pin, setPin] = useState(at);
  // A phone's field grows with its text by itself, and a browser's does not.
  const [height, setHeight] = useState<number>();
  const {length} = typed.trim();
  const tooLong = length > MAX_COMMENT_LENGTH;

  const write = (words: string) => {
    drafts.set(draftKey, words);
    setTyped(words);
  };

  const send = () => {
    write('');
    setPin(undefined);
    onSend();
    addComment(post, typed, pin).catch(error => {
      write(typed);
      setPin(pin);
      showError(error);
    });
  };

  return (
    <View style={sheet.bar}>
      {!!pin && (
        <Row gap={6} style={[sheet.line, sheet.pin]}>
          <Icon name="map-marker" size={20} color="accent" />
          <Text variant="strong" color="accent" grow>
            {text(messages.pinnedTo, {time: format.timeWithSeconds(pin)})}
          </Text>
          <IconButton
            icon="close"
            label={text(messages.unpin)}
            onPress={() => setPin(undefined)}
          />
        </Row>
      )}
      <Row gap={4} style={[sheet.line, sheet.writing]}>
        <TextBox
          multiline
          {...(Platform.OS === 'web' && {
            rows: 1,
            onContentSizeChange: ({nativeEvent}) =>
              setHeight(nativeEvent.contentSize.height),
          })}
          autoFocus={!!at}
          label={text(messages.write)}
          placeholder={text(messages.write)}
          value={typed}
          onChangeText={write}
          style={[sheet.box, !!typed && {height}]}
        />
        <IconButton
          icon="send"
          label={text(messages.send)}
          disabled={length === 0 || tooLong}
          onPress={send}
        />
      </Row>
      {tooLong && (
        <Text
          variant="caption"
          color="danger"
          role="alert"
          style={[sheet.line, sheet.fault]}>
          {text(formsMessages.tooLong, {max: MAX_COMMENT_LENGTH})}
        </Text>
      )}
    </View>
  );
};
