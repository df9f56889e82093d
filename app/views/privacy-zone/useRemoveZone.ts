import {HOME_ZONE_ID, type Zone} from '@sailtrack/core/privacy';
import {translate, useText} from '../../locale/text';
import {deleteZone} from '../../services/session';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {messages} from './messages';

export const zoneTitle = ({id, name}: Pick<Zone, 'id' | 'name'>): string =>
  id === HOME_ZONE_ID
    ? translate(messages.home)
    : name || translate(messages.zone);

/** Asks first. */
export const useRemoveZone = () => {
  const text = useText();
  const {askBefore} = useDialogs();
  return (zone: Zone, onRemoved?: () => void) =>
    askBefore(() => deleteZone(zone.id).then(onRemoved), {
      title: text(messages['remove.title'], {name: zoneTitle(zone)}),
      message: text(messages['remove.message']),
      confirmLabel: text(messages['remove.confirm']),
      danger: true,
    });
};
