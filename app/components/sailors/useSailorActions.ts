import type {Sailor} from '@sailtrack/core/api/accounts';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {isConfirmedSoon, PRIVACY_SUBJECT} from '../../services/outbox';
import {changeRelation, type RelationAction} from '../../services/social';
import type {IconAction} from '../../ui/actions';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {showError, showToast} from '../../ui/Toast';
import {messages} from './messages';

export const relate = (action: RelationAction, sailor: Sailor) =>
  changeRelation(action, sailor).then(
    () => true,
    error => void showError(error),
  );

/** What I can do about another sailor, each after its question. */
export const useSailorActions = () => {
  const text = useText();
  const {confirm} = useDialogs();
  const {open} = useNavigation();

  const askThen = async (
    action: 'unfollow' | 'remove' | 'block',
    sailor: Sailor,
  ) =>
    (await confirm({
      title: text(messages[`${action}.title`], {name: sailor.displayName}),
      message: text(messages[`${action}.message`]),
      confirmLabel: text(messages[`${action}.confirm`]),
      danger: true,
    })) && relate(action, sailor);

  return {
    askThen,
    remove: (sailor: Sailor): IconAction => ({
      icon: 'account-remove-outline',
      label: text(messages.remove),
      onPress: () => askThen('remove', sailor),
    }),
    report: (
      sailor: Sailor,
      about?: {postId: string; commentId?: string},
    ): IconAction => ({
      icon: 'flag-outline',
      label: text(messages.report),
      onPress: () =>
        open('Report', {userId: sailor.id, name: sailor.displayName, ...about}),
    }),
    block: (sailor: Sailor, onBlocked?: () => void): IconAction => ({
      icon: 'cancel',
      label: text(messages['block.confirm']),
      danger: true,
      onPress: async () => {
        if (await askThen('block', sailor)) {
          onBlocked?.();
          const done = await isConfirmedSoon(PRIVACY_SUBJECT);
          showToast(
            text(messages[done ? 'block.done' : 'block.waiting'], {
              name: sailor.displayName,
            }),
          );
        }
      },
    }),
  };
};
