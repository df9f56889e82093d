import type {Stretch, Track} from '@sailtrack/core/track';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import {useState} from 'react';
import {newId} from '../../helpers/id';
import {findEnds, hideEnds, savingBehindCheck} from '../../services/privacy';
import {changeMe, selectMe} from '../../services/session';
import {postTypeOf, savePost} from '../../services/social';
import {approvalAnswered, endsShown, selectOffers} from '../../store/offers';
import type {SailEntry} from '../../store/sails';
import {selectUserId} from '../../store/session';
import {useStoreDispatch, useStoreState} from '../../store/store';

/** A sail as a form would save it. */
export type SharedSail = Pick<
  SailEntry,
  'id' | 'title' | 'visibility' | 'trim'
> &
  ({track: Track; former?: SailEntry} | {track?: undefined; former: SailEntry});

/** What a form offers as a sail is shown to others. `SharingOffers` draws it. */
export const useSharing = (screen: 'save' | 'edit' | 'compose') => {
  const dispatch = useStoreDispatch();
  const me = useStoreState(selectMe);
  const userId = useStoreState(selectUserId);
  const {approval: answered, shownEnds} = useStoreState(selectOffers);
  const [postId] = useState(newId);
  /** By offer, or by the id of an end. Each is on until the sailor turns it off. */
  const [answers, setAnswers] = useState<Partial<Record<string, boolean>>>({});
  const isOn = (offer: string) => answers[offer] ?? !shownEnds[offer];
  // Once for each sail and trim, so that what is saved is what was shown.
  const [endsOf] = useState(() =>
    memoize(
      (sail: SharedSail) =>
        findEnds(sail.track ?? sail.former, sail.trim, 'later'),
      ({former, trim, track}) =>
        JSON.stringify([former?.id, trim, track?.[0].t[0]]),
    ),
  );

  const offersFor = (sail: SharedSail) => {
    const {visibility, former} = sail;
    const before = former?.visibility ?? 'private';
    const shared = !!userId && !former?.sample && visibility !== 'private';
    return {
      ends: shared ? endsOf(sail) : null,
      post: shared && screen !== 'compose' && before === 'private',
      approval:
        shared &&
        visibility === 'followers' &&
        before !== 'followers' &&
        !me?.approveFollowers &&
        !answered[userId],
    };
  };

  /** Wraps the saving: zones and approval must be in the outbox before the sail, the post after. */
  const save = async (
    shared: SharedSail,
    saveSail: (trim: Stretch | null) => Promise<SailEntry>,
  ) => {
    const offers = offersFor(shared);
    const ends = await offers.ends;
    const [hidden, shown] = partition(ends?.exposed, ({id}) => isOn(id));
    const trim = ends && (await hideEnds(ends, hidden, shared.title));
    if (offers.approval && isOn('approval')) {
      await changeMe({approveFollowers: true});
    }
    const saveIt = async () => {
      const saved = await saveSail(trim ?? shared.trim);
      dispatch(endsShown(shown.map(({id}) => id)));
      return saved;
    };
    const sail = await (ends?.needsCheck && isOn('check')
      ? savingBehindCheck(shared.id, saveIt)
      : saveIt());
    if (userId && offers.approval) {
      dispatch(approvalAnswered(userId));
    }
    if (offers.post && isOn('post')) {
      await savePost(postId, {
        type: postTypeOf(sail),
        text: '',
        photoUrls: [],
        sailId: sail.id,
        visibility: shared.visibility,
      });
    }
    return sail;
  };

  return {
    offersFor,
    isOn,
    answer: (offer: string, on: boolean) =>
      setAnswers({...answers, [offer]: on}),
    save,
  };
};

export type Sharing = ReturnType<typeof useSharing>;
