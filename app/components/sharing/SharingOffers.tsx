import type {Visibility} from '@sailtrack/core/limits';
import {useField} from 'formik';
import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {selectMe} from '../../services/session';
import {useStoreState} from '../../store/store';
import {Toggle} from '../../ui/forms/Toggle';
import {CurrentFollowers} from './CurrentFollowers';
import {messages} from './messages';
import type {Answers, Sharing} from './useSharing';

interface SharingOffersProps {
  sharing: Sharing;
}

/** Goes under a form's `visibility` field. */
export const SharingOffers: FC<SharingOffersProps> = ({sharing}) => {
  const text = useText();
  const format = useFormat();
  const me = useStoreState(selectMe);
  const [{value: visibility}] = useField<Visibility>('visibility');
  const offers = sharing.offersFor(visibility);

  const toggle = (offer: keyof Answers, hint?: string) =>
    offers[offer] && (
      <Toggle
        label={text(messages[offer])}
        hint={hint}
        value={sharing.answers[offer]}
        onChange={on => sharing.answer({[offer]: on})}
      />
    );

  return (
    me && (
      <>
        {toggle(
          'zone',
          text(messages['zone.hint'], {
            radius: format.metres(me.privacyRadiusM),
          }),
        )}
        {toggle('approval', text(messages['approval.hint']))}
        {offers.approval && <CurrentFollowers userId={me.id} />}
        {toggle('post')}
      </>
    )
  );
};
