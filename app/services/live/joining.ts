import {translate} from '../../locale/text';
import {currentAccount} from '../../store/currentAccount';
import {eventsApi, type RaceEntry} from '../../store/eventsApi';
import {
  type JoinedRace,
  joinedRaceChanged,
  selectJoinedRace,
  sendingChanged,
} from '../../store/racing';
import {selectRecording} from '../../store/recording';
import {selectAccount} from '../../store/session';
import {persistor, type RootState, store} from '../../store/store';
import {toastChanged} from '../../store/toast';
import {watch} from '../../store/watch';
import {readRecording, startRecording} from '../recorder';
import {messages} from './messages';
import {type Ending, sendPositions} from './sender';

const setJoined = (race: JoinedRace | null) => {
  store.dispatch(joinedRaceChanged(race));
  // With the screen locked, the store would not get to write it.
  return persistor.flush();
};

const setRetired = ({eventId, boatId}: RaceEntry, retired: boolean) =>
  store.dispatch(
    eventsApi.endpoints.updateRegistration.initiate({eventId, boatId, retired}),
  );

/** Starts recording and sending. `false` when location is not allowed. */
export const joinAsBoat = async (
  race: Omit<JoinedRace, 'recordingId' | 'accountFolder'>,
) => {
  const {eventId, boatId} = race;
  const recording =
    (await startRecording({eventId, boatId})) &&
    selectRecording(store.getState());
  if (!recording) {
    return false;
  }
  await setJoined({
    ...race,
    recordingId: recording.id,
    accountFolder: currentAccount().folder,
  });
  // Takes back an earlier Retire. Being out of range must not keep the boat from joining.
  void setRetired(race, false);
  return true;
};

export const stopSending = () => setJoined(null);

/** Sending ends at once, even if this then throws because the server could not be told. */
export const retire = async (race: RaceEntry) => {
  await stopSending();
  await setRetired(race, true).unwrap();
};

const end = (ending: Ending) => {
  void stopSending();
  store.dispatch(toastChanged(translate(messages[ending])));
  store.dispatch(eventsApi.util.invalidateTags(['Event']));
};

/** The race to send to now, or why there is none. */
const selectDuty = (state: RootState) => {
  const race = selectJoinedRace(state);
  const recording = selectRecording(state);
  if (!race) {
    return null;
  }
  const isLapsed =
    recording?.id !== race.recordingId ||
    recording.status === 'stopped' ||
    selectAccount(state).folder !== race.accountFolder;
  if (isLapsed) {
    return 'lapsed';
  }
  return recording.status === 'paused' ? 'paused' : race;
};

/** Ties sending to the recording, and carries on a race that the last launch left. */
export const startLive = async () => {
  if (selectJoinedRace(store.getState())) {
    // Waits until the recorder has picked up its journal.
    await readRecording().catch(() => {});
  }
  let stop: (() => void) | undefined;
  const follow = (duty: ReturnType<typeof selectDuty>) => {
    stop?.();
    stop = undefined;
    if (duty === 'lapsed') {
      void stopSending();
    } else if (duty === 'paused') {
      store.dispatch(sendingChanged('paused'));
    } else if (duty) {
      stop = sendPositions(duty, end);
    }
  };
  watch(selectDuty, follow);
  follow(selectDuty(store.getState()));
};
