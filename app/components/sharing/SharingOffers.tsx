import type {FC} from 'react';
import {useText} from '../../locale/text';
import {selectUserId} from '../../store/session';
import {useStoreState} from '../../store/store';
import {Toggle} from '../../ui/forms/Toggle';
import {CurrentFollowers} from './CurrentFollowers';
import {EndSwitches} from './EndSwitches';
import {messages} from './messages';
import {useFoundEnds} from './useFoundEnds';
import type {SharedSail, Sharing} from './useSharing';

interface SharingOffersProps {
  sharing: Sharing;
  sail: SharedSail;
}

/** Goes under a form's `visibility` field. */
export const SharingOffers: FC<SharingOffersProps> = ({sharing, sail}) => {
  const {offersFor, isOn, answer} = sharing;
  const text = useText();
  const userId = useStoreState(selectUserId);
  const offers = offersFor(sail);
  const {ends} = useFoundEnds(offers.ends);

  const toggle = (offer: 'check' | 'approval' | 'post', hint?: string) =>
    (offer === 'check' ? ends?.needsCheck : offers[offer]) && (
      <Toggle
        label={text(messages[offer])}
        hint={hint}
        value={isOn(offer)}
        onChange={on => answer(offer, on)}
      />
    );

  return (
    userId && (
      <>
        {ends && <EndSwitches {...{sharing, ends}} which={ends.exposed} />}
        {toggle('check', text(messages['check.hint']))}
        {toggle('approval', text(messages['approval.hint']))}
        {offers.approval && <CurrentFollowers userId={userId} />}
        {toggle('post')}
      </>
    )
  );
};
