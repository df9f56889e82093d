import {shareLink} from '../../device/share';
import {useText} from '../../locale/text';
import {selectServerUrl} from '../../store/session';
import {useStoreState} from '../../store/store';
import {Dialog} from '../../ui/dialogs/Dialog';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Column} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {showError} from '../../ui/Toast';
import {messages} from './messages';

/** The top bar's button that shares a profile's address or, with no share sheet, shows it. */
export const useProfileLink = (userId: string | undefined) => {
  const label = useText()(messages.share);
  const {ask} = useDialogs();
  const url = `${useStoreState(selectServerUrl)}/app/sailors/${userId}`;
  const show = () =>
    ask<void>(close => (
      <Dialog title={label} onDismiss={() => close()}>
        <Column padded>
          <Text selectable>{url}</Text>
        </Column>
      </Dialog>
    ));
  return {
    icon: 'share-variant-outline',
    label,
    onPress: () => (shareLink ? shareLink(url).catch(showError) : show()),
  } as const;
};
