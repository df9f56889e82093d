import {editsFromNotedWind} from '@sailtrack/core/debrief';
import {trackFingerprint} from '@sailtrack/core/formats';
import type {Visibility} from '@sailtrack/core/limits';
import type {Stretch} from '@sailtrack/core/track';
import {saveSail} from '../../services/library';
import {discardRecording} from '../../services/recorder';
import {dispatchFor} from '../../store/currentAccount';
import type {RecordingDetails} from '../../store/recording';
import {
  boatChosen,
  selectPreferences,
  visibilityChosen,
} from '../../store/settings';
import {selectStartSetup} from '../../store/start';
import {store} from '../../store/store';
import type {Draft} from './useDraft';

export interface SaveValues extends RecordingDetails {
  title: string;
  visibility: Visibility;
  sailNumber: string | null;
  trim: Stretch | null;
}

/** The journal goes only once the sail is on disk. Their shared id makes a second try harmless. */
export const saveDraft = async (
  {id, track, starts, account}: Draft,
  {trim, ...settings}: SaveValues,
) => {
  const {bowOffsetM} = selectPreferences(store.getState());
  const {windFromDeg: fromDeg, windAtMs: t} = selectStartSetup(
    store.getState(),
  );
  const wind =
    t && fromDeg !== null ? editsFromNotedWind(track, {t, fromDeg}) : {};
  const sail = await saveSail(
    {
      ...settings,
      id,
      track,
      edits: {
        ...wind,
        trim,
        starts: starts.map(start => ({...start, bowOffsetM})),
      },
      fingerprint: trackFingerprint(track),
    },
    account,
  );
  dispatchFor(account, visibilityChosen(settings.visibility));
  dispatchFor(account, boatChosen(settings.boatId));
  await discardRecording(id);
  return sail;
};
