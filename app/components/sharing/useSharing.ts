import type {LatLon} from '@sailtrack/core/geo';
import type {Visibility} from '@sailtrack/core/limits';
import {useState} from 'react';
import {newId} from '../../helpers/id';
import {changeMe, selectMe} from '../../services/session';
import {postTypeOf, savePost} from '../../services/social';
import {offerAnswered, selectAnsweredOffers} from '../../store/offers';
import type {SailEntry} from '../../store/sails';
import {useStoreDispatch, useStoreState} from '../../store/store';

export type Answers = Record<'post' | 'zone' | 'approval', boolean>;

interface SharingOptions {
  /** The sail that is being edited. It may have been posted before, so posting is off at first. */
  former?: SailEntry | null;
  /** The screen makes a post of its own. */
  withoutPost?: boolean;
}

interface SharedSail {
  visibility: Visibility;
  start: LatLon | undefined;
}

/** What a form offers as a sail is shown to others. `SharingOffers` draws it. */
export const useSharing = ({former, withoutPost}: SharingOptions = {}) => {
  const dispatch = useStoreDispatch();
  const me = useStoreState(selectMe);
  const answered = useStoreState(selectAnsweredOffers);
  const [postId] = useState(newId);
  const [answers, setAnswers] = useState<Answers>({
    post: former === undefined,
    zone: true,
    approval: true,
  });

  const formerVisibility = former?.visibility ?? 'private';

  const offersFor = (visibility: Visibility): Answers => {
    const shared =
      !!me &&
      !former?.sample &&
      visibility !== 'private' &&
      visibility !== formerVisibility;
    return {
      post: shared && !withoutPost && formerVisibility === 'private',
      zone: shared && !me.privacyCenter && !answered.zone[me.id],
      approval:
        shared &&
        visibility === 'followers' &&
        !me.approveFollowers &&
        !answered.approval[me.id],
    };
  };

  /** Wraps the saving: the zone and approval must be in the outbox before the sail, the post after. */
  const save = async (
    {visibility, start}: SharedSail,
    saveSail: () => Promise<SailEntry>,
  ) => {
    const offers = offersFor(visibility);
    await changeMe({
      ...(offers.zone && answers.zone && start && {privacyCenter: start}),
      ...(offers.approval && answers.approval && {approveFollowers: true}),
    });
    const sail = await saveSail();
    for (const offer of ['zone', 'approval'] as const) {
      if (me && offers[offer]) {
        dispatch(offerAnswered({offer, userId: me.id}));
      }
    }
    if (offers.post && answers.post) {
      await savePost(postId, {
        type: postTypeOf(sail),
        text: '',
        photoUrls: [],
        sailId: sail.id,
        visibility,
      });
    }
    return sail;
  };

  return {
    offersFor,
    answers,
    answer: (changed: Partial<Answers>) => setAnswers({...answers, ...changed}),
    save,
  };
};

export type Sharing = ReturnType<typeof useSharing>;
