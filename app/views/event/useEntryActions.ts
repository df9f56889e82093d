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
  const {choose, confirm} = useDialogs();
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
      const title = text(
        items.length > 0 ? messages.noBoatLeft : messages.noBoats,
      );
      return (
        (await confirm({title, confirmLabel: text(messages.openProfile)})) &&
        openTab('profile')
      );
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

  const withdraw = async ({boatId, boatName: boat}: Registration) =>
    (await confirm({
      title: text(messages['withdraw.title'], {boat}),
      message: text(messages['withdraw.message']),
      confirmLabel: text(messages.withdraw),
      danger: true,
    })) && update({eventId, boatId, status: 'withdrawn'}).unwrap();

  const removeTrack = async ({boatId, boatName: boat}: Registration) => {
    const confirmed = await confirm({
      title: text(messages['removeTrack.title']),
      message: text(messages['removeTrack.message'], {boat}),
      confirmLabel: text(messages['removeTrack.confirm']),
      danger: true,
    });
    if (confirmed) {
      await remove({eventId, boatId}).unwrap();
      showToast(text(messages['removeTrack.done']));
    }
  };

  return {
    isBusy: isLoading,
    register: () => register().catch(showError),
    withdraw: (entry: Registration) => withdraw(entry).catch(showError),
    removeTrack: (entry: Registration) => removeTrack(entry).catch(showError),
  };
};
