import {MAX_ZONES} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {errorText} from '../../locale/errorText';
import {useText} from '../../locale/text';
import {selectUserId} from '../../store/session';
import {useStoreState} from '../../store/store';
import {Toggle} from '../../ui/forms/Toggle';
import {CurrentFollowers} from './CurrentFollowers';
import {type ExposedEnd, type SailEnds, useFoundEnds} from './ends';
import {EndSwitch} from './EndSwitch';
import {planToHide} from './hideEnds';
import {messages} from './messages';
import type {SharedSail, Sharing} from './useSharing';

interface SharingOffersProps {
  sharing: Sharing;
  sail: SharedSail;
}

/** Goes under a form's `visibility` field. */
export const SharingOffers: FC<SharingOffersProps> = ({
  sharing: {offersFor, isOn, answer},
  sail,
}) => {
  const text = useText();
  const userId = useStoreState(selectUserId);
  const offers = offersFor(sail);
  const {ends} = useFoundEnds(offers.ends);

  const hintFor = (all: SailEnds, end: ExposedEnd) => {
    if (!isOn(end.id)) {
      return text(messages['end.shown']);
    }
    return planToHide(
      all,
      all.exposed.filter(({id}) => isOn(id)),
    ).fits
      ? text(messages['end.zone'], {count: planToHide(all, [end]).zones.length})
      : end.which === 'stopover'
        ? errorText({code: 'no_room_to_hide'})
        : text(messages['end.trim'], {max: MAX_ZONES});
  };

  const toggle = (offer: 'approval' | 'post', hint?: string) =>
    offers[offer] && (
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
        {ends?.exposed.map(end => (
          <EndSwitch
            key={end.id}
            {...{ends, end}}
            hint={hintFor(ends, end)}
            hidden={isOn(end.id)}
            onChange={on => answer(end.id, on)}
          />
        ))}
        {toggle('approval', text(messages['approval.hint']))}
        {offers.approval && <CurrentFollowers userId={userId} />}
        {toggle('post')}
      </>
    )
  );
};
