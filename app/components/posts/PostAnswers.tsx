import type {Post} from '@sailtrack/core/api/social';
import {MAX_FACES} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {View} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {selectMe} from '../../services/session';
import {setCheered} from '../../services/social';
import {useStoreState} from '../../store/store';
import {GUTTER, RADIUS, themedSheet, TOUCH_TARGET} from '../../theme';
import {Icon} from '../../ui/icons/Icon';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {showError} from '../../ui/Toast';
import {Touchable} from '../../ui/Touchable';
import {Avatar} from '../photos/Avatar';
import {messages} from './messages';

interface PostAnswersProps {
  post: Post;
  opensComments: boolean;
}

const FACE = 28;

const useSheet = themedSheet(({colors}) => ({
  row: {
    // The faces go under the buttons, so that a cheer never moves from under the thumb.
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  cheerers: {flexGrow: 1, gap: 0},
  face: {
    marginLeft: -2,
    marginRight: -5,
    borderWidth: 2,
    borderRadius: FACE,
    borderColor: colors.background,
  },
  count: {marginLeft: 10},
  comments: {justifyContent: 'center'},
  plate: {
    minHeight: 36,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.divider,
  },
  cheered: {borderColor: colors.accent, backgroundColor: colors.accentFill},
  label: {fontSize: 14},
}));

/** Who has cheered, the way to the comments, and my own cheer under the thumb. */
export const PostAnswers: FC<PostAnswersProps> = ({post, opensComments}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const {open} = useNavigation();
  const me = useStoreState(selectMe);
  const {id: postId, cheers, cheered, cheerers, comments, commentsOff} = post;
  const faces = (cheered && me ? [me, ...cheerers] : cheerers).slice(
    0,
    MAX_FACES,
  );
  const ink = cheered ? 'onAccent' : 'accent';

  return (
    <Row gap={8} style={sheet.row}>
      {cheers > 0 && (
        <Touchable
          onPress={() => open('Cheerers', {postId})}
          style={[sheet.target, sheet.cheerers]}>
          {faces.map(sailor => (
            <View key={sailor.id} style={sheet.face}>
              <Avatar sailor={sailor} size={FACE} />
            </View>
          ))}
          <Text variant="caption" style={sheet.count}>
            {text(messages.cheers, {count: cheers})}
          </Text>
        </Touchable>
      )}
      <Row gap={8}>
        {opensComments && (
          <Touchable
            aria-label={text(messages.comments, {count: comments})}
            onPress={() => open('Comments', {postId})}
            style={[sheet.target, sheet.comments]}>
            <Icon
              name={commentsOff ? 'comment-off-outline' : 'comment-outline'}
              size={22}
              color="accent"
            />
            {comments > 0 && (
              <Text variant="strong" color="accent" style={sheet.label}>
                {format.number(comments)}
              </Text>
            )}
          </Touchable>
        )}
        <Touchable
          onPress={() => setCheered(postId, !cheered).catch(showError)}
          style={sheet.target}>
          <Row gap={6} style={[sheet.plate, cheered && sheet.cheered]}>
            <Icon name="hand-clap" size={20} color={ink} />
            <Text variant="strong" color={ink} style={sheet.label}>
              {text(cheered ? messages.cheered : messages.cheer)}
            </Text>
          </Row>
        </Touchable>
      </Row>
    </Row>
  );
};
