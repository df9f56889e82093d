import type {Post} from '@sailtrack/core/api/social';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {deletePost, setCommentsOff, useIsMe} from '../../services/social';
import type {IconAction} from '../../ui/actions';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {showError} from '../../ui/Toast';
import {useSailorActions} from '../sailors/useSailorActions';
import {messages} from './messages';

/** For its menu and, on my own, for a swipe. */
export const usePostActions = (
  post: Post,
  onAuthorsProfile: boolean,
): Record<'menu' | 'swipe', IconAction[]> => {
  const text = useText();
  const {open, close} = useNavigation();
  const {askBefore} = useDialogs();
  const {report, block} = useSailorActions();
  if (!useIsMe(post.userId)) {
    const menu = [
      report(post.author, {postId: post.id}),
      block(post.author, onAuthorsProfile ? close : undefined),
    ];
    return {menu, swipe: []};
  }

  const remove = () =>
    askBefore(() => deletePost(post.id), {
      title: text(messages['delete.title']),
      message: post.sailId ? text(messages['delete.keepsSail']) : undefined,
      confirmLabel: text(common.delete),
      danger: true,
    });

  const [edit, erase]: IconAction[] = [
    {
      icon: 'pencil-outline',
      label: text(common.edit),
      onPress: () => open('Compose', {post}),
    },
    {
      icon: 'trash-can-outline',
      label: text(common.delete),
      danger: true,
      onPress: remove,
    },
  ];
  const comments: IconAction = {
    icon: post.commentsOff ? 'comment-outline' : 'comment-off-outline',
    label: text(
      post.commentsOff
        ? messages['comments.turnOn']
        : messages['comments.turnOff'],
    ),
    onPress: () => setCommentsOff(post.id, !post.commentsOff).catch(showError),
  };
  return {menu: [edit, comments, erase], swipe: [edit, erase]};
};
