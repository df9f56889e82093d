import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {SailTile} from '../../components/sails/SailTile';
import {SharingOffers} from '../../components/sharing';
import type {Sharing} from '../../components/sharing/useSharing';
import {
  VISIBILITY_ICONS,
  VisibilityField,
} from '../../components/sharing/VisibilityField';
import {useText} from '../../locale/text';
import {selectMySail} from '../../services/library';
import {useStoreState} from '../../store/store';
import {Section} from '../../ui/forms/Section';
import {Notice} from '../../ui/Notice';
import {messages} from './messages';
import type {ComposeValues} from './values';

interface AudienceProps {
  sharing: Sharing;
}

/** Who will see the post. A post with a sail is seen only where the sail is. */
export const Audience: FC<AudienceProps> = ({sharing}) => {
  const text = useText();
  const {sailId, visibility: chosen} = useFormikContext<ComposeValues>().values;
  const sail = useStoreState(state =>
    sailId ? selectMySail(state, sailId) : undefined,
  );
  const isPrivate = sail?.visibility === 'private';
  const visibility = isPrivate ? chosen : (sail?.visibility ?? 'public');
  return (
    <>
      <Section flush>
        <Notice
          tone={visibility === 'private' ? 'warning' : 'info'}
          icon={VISIBILITY_ICONS[visibility]}
          text={text(messages[`audience.${visibility}`])}
        />
      </Section>
      {isPrivate && (
        <Section>
          <VisibilityField />
          <SharingOffers sharing={sharing} />
        </Section>
      )}
      {sail && (
        <Section flush>
          <SailTile sail={sail} />
        </Section>
      )}
    </>
  );
};
