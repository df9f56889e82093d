import type {MyEvent} from '@sailtrack/core/api/events';
import {hiddenCircles} from '@sailtrack/core/privacy';
import {courseCrosses} from '@sailtrack/core/race';
import type {FC} from 'react';
import {useText} from '../../locale/text';
import {joinAsBoat} from '../../services/live';
import {selectMe} from '../../services/session';
import {selectJoinedRace} from '../../store/racing';
import {selectRecording} from '../../store/recording';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Column} from '../../ui/Layout';
import {showError, showToast} from '../../ui/Toast';
import {messages} from './messages';

interface JoinButtonProps {
  event: MyEvent;
}

/** Shows while the event is live and one of my boats is accepted, until this phone has joined. */
export const JoinButton: FC<JoinButtonProps> = ({event}) => {
  const text = useText();
  const {choose, confirm} = useDialogs();
  const me = useStoreState(selectMe);
  const hasJoined = useStoreState(selectJoinedRace)?.eventId === event.id;
  // Carrying on a recording that was stopped elsewhere would join two sails into one.
  const hasUnsavedSail = useStoreState(state => {
    const recording = selectRecording(state);
    return recording?.status === 'stopped' && recording.eventId !== event.id;
  });
  const boats = event.myRegistrations.filter(
    ({status}) => status === 'accepted',
  );
  if (event.status !== 'live' || hasJoined || boats.length === 0) {
    return null;
  }

  const pickBoat = async () =>
    boats.length === 1
      ? boats[0].boatId
      : choose({
          title: text(messages['join.which']),
          choices: boats.map(({boatId, boatName, sailNumber}) => ({
            value: boatId,
            label: boatName,
            hint: sailNumber,
          })),
        });

  const consent = () =>
    confirm({
      title: text(messages['join.title']),
      message: text(
        messages[
          courseCrosses(event, hiddenCircles(me))
            ? 'join.messageInZone'
            : 'join.message'
        ],
      ),
      confirmLabel: text(messages['join.confirm']),
    });

  const join = async () => {
    if (hasUnsavedSail) {
      return showToast(text(messages['join.unsaved']));
    }
    const boatId = await pickBoat();
    if (
      boatId &&
      (await consent()) &&
      !(await joinAsBoat({
        eventId: event.id,
        eventName: event.name,
        startLine: event.startLine,
        boatId,
      }))
    ) {
      showToast(text(messages['join.noLocation']));
    }
  };

  return (
    <Column padded>
      <Button
        icon="access-point"
        label={text(messages.join)}
        onPress={() => join().catch(showError)}
      />
    </Column>
  );
};
