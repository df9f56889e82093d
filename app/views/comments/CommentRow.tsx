import type {Comment} from '@sailtrack/core/api/comments';
import type {Post} from '@sailtrack/core/api/social';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/photos/Avatar';
import {useAge} from '../../components/posts/useAge';
import {useSailorActions} from '../../components/sailors/useSailorActions';
import {messages as syncMessages} from '../../components/sync/messages';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {useFormat} from '../../locale/format';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {commentSubject, deleteComment, useIsMe} from '../../services/social';
import {selectSyncState} from '../../store/outbox';
import {useStoreState} from '../../store/store';
import {GUTTER, TOUCH_TARGET} from '../../theme';
import type {IconAction} from '../../ui/actions';
import {Chip} from '../../ui/Chip';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {useMenu} from '../../ui/dialogs/useMenu';
import {IconButton} from '../../ui/IconButton';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';

interface CommentRowProps {
  comment: Comment;
  post: Post;
}

const sheet = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    paddingLeft: GUTTER - 6,
    paddingRight: 4,
    paddingTop: 6,
  },
  face: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: {gap: 2, paddingLeft: 6, paddingTop: 4, paddingBottom: 6},
  byline: {flexWrap: 'wrap', rowGap: 0},
  name: {fontSize: 14, flexShrink: 1},
});

const useActions = (comment: Comment, post: Post): IconAction[] => {
  const text = useText();
  const {askBefore} = useDialogs();
  const {report, block} = useSailorActions();
  const [mine, onMyPost] = [useIsMe(comment.userId), useIsMe(post.userId)];
  const erase: IconAction = {
    icon: 'trash-can-outline',
    label: text(common.delete),
    danger: true,
    onPress: () =>
      askBefore(() => deleteComment(post, comment.id), {
        title: text(messages.delete),
        confirmLabel: text(common.delete),
        danger: true,
      }),
  };
  return mine
    ? [erase]
    : [
        report(comment.author, {postId: post.id, commentId: comment.id}),
        ...(onMyPost ? [erase] : []),
        block(comment.author),
      ];
};

export const CommentRow = memo(({comment, post}: CommentRowProps) => {
  const text = useText();
  const format = useFormat();
  const {open} = useNavigation();
  const showMenu = useMenu();
  const actions = useActions(comment, post);
  const age = useAge(comment.createdAt);
  const subject = commentSubject(comment.id);
  const sync = useStoreState(state => selectSyncState(state, subject));
  const {author, at} = comment;
  const {sailId, sail} = post;
  const time = at && (sail?.startedAt ? format.timeIn(sail) : format.time)(at);
  const menuTitle = text(messages.menu, {name: author.displayName});

  const words = (
    <>
      <Row gap={8} style={sheet.byline}>
        <Text variant="strong" numberOfLines={1} style={sheet.name}>
          {author.displayName}
        </Text>
        <Text variant="caption">
          {sync === 'local' ? text(syncMessages.local) : age}
        </Text>
      </Row>
      {!!time && (
        <Row>
          <Chip tone="accent" icon="map-marker" label={time} />
        </Row>
      )}
      <Text>{comment.text}</Text>
    </>
  );
  return (
    <Row gap={0} style={sheet.row}>
      <Touchable
        aria-label={author.displayName}
        onPress={() => open('Sailor', {userId: author.id})}
        style={sheet.face}>
        <Avatar sailor={author} size={36} />
      </Touchable>
      <Column grow gap={0}>
        {at && sailId ? (
          <Touchable
            accessibilityHint={text(messages.show, {time})}
            onPress={() => open('SailDetail', {sailId, at})}
            style={sheet.words}>
            {words}
          </Touchable>
        ) : (
          <View style={sheet.words}>{words}</View>
        )}
        {sync === 'failed' && <SyncBadge subject={subject} />}
      </Column>
      <IconButton
        icon="dots-vertical"
        color="textMuted"
        label={menuTitle}
        onPress={() => showMenu(menuTitle, actions)}
      />
    </Row>
  );
});
