import type {Post} from '@sailtrack/core/api/social';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {deletePost} from '../../services/social';
import type {IconAction} from '../../ui/actions';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {useSailorActions} from '../sailors/useSailorActions';
import {messages} from './messages';

export const usePostActions = (
  post: Post,
  mine: boolean,
  onAuthorsProfile: boolean,
): IconAction[] => {
  const text = useText();
  const {open, close} = useNavigation();
  const {askBefore} = useDialogs();
  const {report, block} = useSailorActions();
  if (!mine) {
    return [
      report(post.author, post.id),
      block(post.author, onAuthorsProfile ? close : undefined),
    ];
  }

  const remove = () =>
    askBefore(() => deletePost(post.id), {
      title: text(messages['delete.title']),
      message: post.sailId ? text(messages['delete.keepsSail']) : undefined,
      confirmLabel: text(common.delete),
      danger: true,
    });

  return [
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
};
