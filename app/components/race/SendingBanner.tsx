import type {FC} from 'react';
import {useText} from '../../locale/text';
import {retire, stopSending} from '../../services/live';
import {deleteZone, selectZones} from '../../services/session';
import {
  selectBerthZoneId,
  selectJoinedRace,
  selectSending,
} from '../../store/racing';
import {useStoreState} from '../../store/store';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Notice} from '../../ui/Notice';
import {showToast} from '../../ui/Toast';
import {messages} from './messages';

const WAYS_OUT = ['retire', 'stopSending'] as const;

/** Shows for as long as others can follow this phone. */
export const SendingBanner: FC = () => {
  const text = useText();
  const {askBefore, choose} = useDialogs();
  const race = useStoreState(selectJoinedRace);
  const sending = useStoreState(selectSending);
  const berthZone = useStoreState(state =>
    selectZones(state).find(({id}) => id === selectBerthZoneId(state)),
  );
  if (!race) {
    return null;
  }

  const leave = async () => {
    const way = await choose({
      title: text(messages.leave),
      choices: WAYS_OUT.map(value => ({
        value,
        label: text(messages[value]),
        hint: text(messages[`${value}.hint`]),
      })),
    });
    if (way === 'retire') {
      await retire(race).catch(() =>
        showToast(text(messages['retire.untold'])),
      );
    } else if (way) {
      await stopSending();
    }
  };

  const showBerth = (zoneId: string) =>
    askBefore(() => deleteZone(zoneId), {
      title: text(messages['berth.title']),
      message: text(messages['berth.message']),
      confirmLabel: text(messages['berth.show']),
      danger: true,
    });

  return (
    <>
      <Notice
        tone={sending === 'sending' ? 'info' : 'warning'}
        icon={sending === 'sending' ? 'access-point' : 'access-point-off'}
        text={text(messages[`banner.${sending}`], {event: race.eventName})}
        action={{label: text(messages.leave), onPress: leave}}
      />
      {berthZone && (
        <Notice
          icon="shield-home-outline"
          text={text(messages['berth.hidden'])}
          action={{
            label: text(messages['berth.show']),
            onPress: () => showBerth(berthZone.id),
          }}
        />
      )}
    </>
  );
};
