import type {MyEvent} from '@sailtrack/core/api/events';
import type {Registration} from '@sailtrack/core/api/registrations';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useMyBoatsQuery} from '../../store/boatsApi';
import {
  useRegisterMutation,
  useRemoveFromReplayMutation,
  useUpdateRegistrationMutation,
} from '../../store/eventsApi';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {showError, showToast} from '../../ui/Toast';
import {messages} from './messages';

/** What a sailor does with their boats in an event. Each asks first, and shows its own failure. */
export const useEntryActions = ({id: eventId, myRegistrations}: MyEvent) => {
  const text = useText();
  const {askBefore, choose, confirm} = useDialogs();
  const {openTab} = useNavigation();
  const myBoats = useMyBoatsQuery();
  const [enter, {isLoading}] = useRegisterMutation();
  const [update] = useUpdateRegistrationMutation();
  const [remove] = useRemoveFromReplayMutation();

  const isEntered = (id: string) =>
    myRegistrations.some(
      ({boatId, status}) => boatId === id && status !== 'withdrawn',
    );

  const register = async () => {
    const {items} = await myBoats.refetch().unwrap();
    const boats = items.filter(({id}) => !isEntered(id));
    if (boats.length === 0) {
      const title = text(messages[items.length > 0 ? 'noBoatLeft' : 'noBoats']);
      const confirmLabel = text(messages.openProfile);
      return (await confirm({title, confirmLabel})) && openTab('profile');
    }
    const boatId = await choose({
      title: text(messages.whichBoat),
      choices: boats.map(({id, name, sailNumber}) => ({
        value: id,
        label: name,
        hint: sailNumber,
      })),
    });
    return boatId && enter({eventId, boatId}).unwrap();
  };

  const withdraw = ({boatId, boatName: boat}: Registration) =>
    askBefore(() => update({eventId, boatId, status: 'withdrawn'}).unwrap(), {
      title: text(messages['withdraw.title'], {boat}),
      message: text(messages['withdraw.message']),
      confirmLabel: text(messages.withdraw),
      danger: true,
    });

  const sayRemoved = () => showToast(text(messages['removeTrack.done']));
  const removeTrack = ({boatId, boatName: boat}: Registration) =>
    askBefore(() => remove({eventId, boatId}).unwrap().then(sayRemoved), {
      title: text(messages['removeTrack.title']),
      message: text(messages['removeTrack.message'], {boat}),
      confirmLabel: text(messages['removeTrack.confirm']),
      danger: true,
    });

  return {
    isBusy: isLoading,
    register: () => register().catch(showError),
    withdraw,
    removeTrack,
  };
};
