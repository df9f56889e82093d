import {VISIBILITIES, type Visibility} from '@sailtrack/core/limits';
import {widerThan} from '@sailtrack/core/privacy';
import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {SailTile} from '../../components/sails/SailTile';
import {SharingOffers} from '../../components/sharing';
import type {Sharing} from '../../components/sharing/useSharing';
import {
  VISIBILITY_ICONS,
  VisibilityField,
} from '../../components/sharing/VisibilityField';
import {messages as visibilityMessages} from '../../components/sharing/VisibilityField.messages';
import {useText} from '../../locale/text';
import {selectMySail} from '../../services/library';
import {useStoreState} from '../../store/store';
import {ChoiceField} from '../../ui/forms/ChoiceField';
import {Section} from '../../ui/forms/Section';
import {Notice} from '../../ui/Notice';
import {messages} from './messages';
import type {ComposeValues} from './values';

interface AudienceProps {
  /** Who saw the post before this edit. */
  former: Visibility;
  sharing: Sharing;
}

/** Who will see the post. It is seen only where its sail is, and more widely only by choice. */
export const Audience: FC<AudienceProps> = ({former, sharing}) => {
  const text = useText();
  const {sailId, visibility} = useFormikContext<ComposeValues>().values;
  const sail = useStoreState(state =>
    sailId ? selectMySail(state, sailId) : undefined,
  );
  const isPrivate = sail?.visibility === 'private';
  const widest = sail?.visibility ?? 'public';
  const about = visibility === 'private' && !isPrivate ? 'onlyYou' : visibility;
  return (
    <>
      <Section flush>
        <Notice
          tone={visibility === 'private' ? 'warning' : 'info'}
          icon={VISIBILITY_ICONS[visibility]}
          text={text(messages[`audience.${about}`])}
        />
      </Section>
      {isPrivate && (
        <Section>
          <VisibilityField />
        </Section>
      )}
      {widerThan(former).includes(widest) && (
        <Section>
          <ChoiceField
            name="visibility"
            label={text(visibilityMessages.label)}
            choices={VISIBILITIES.slice(VISIBILITIES.indexOf(widest)).map(
              value => ({value, label: text(visibilityMessages[value])}),
            )}
          />
        </Section>
      )}
      {sail && (
        <>
          <Section>
            <SharingOffers
              sharing={sharing}
              sail={{...sail, visibility, former: sail}}
            />
          </Section>
          <Section flush>
            <SailTile sail={sail} />
          </Section>
        </>
      )}
    </>
  );
};
