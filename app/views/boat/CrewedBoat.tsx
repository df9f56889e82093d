import type {Boat} from '@sailtrack/core/api/boats';
import type {FC} from 'react';
import {Photo} from '../../components/photos/Photo';
import {SailorRow} from '../../components/sailors/SailorRow';
import {UNKNOWN} from '../../locale/format';
import {useText} from '../../locale/text';
import {leaveBoat} from '../../services/boats';
import {useProfile} from '../../services/social';
import {Section} from '../../ui/forms/Section';
import {ListRow} from '../../ui/lists/ListRow';
import {Page} from '../../ui/Page';
import {ChecklistLink} from './ChecklistLink';
import {Crew} from './Crew';
import {messages} from './messages';
import {Parting} from './Parting';

interface CrewedBoatProps {
  boat: Boat;
}

const PHOTO_FRAME = {aspectRatio: 2};

export const CrewedBoat: FC<CrewedBoatProps> = ({boat}) => {
  const text = useText();
  const owner = useProfile(boat.ownerId).data;
  return (
    <Page>
      {!!boat.photoUrl && (
        <Photo source={boat.photoUrl} label={boat.name} style={PHOTO_FRAME} />
      )}
      {(['className', 'sailNumber'] as const).map(field => (
        <ListRow
          key={field}
          title={text(messages[field])}
          value={boat[field] || UNKNOWN}
        />
      ))}
      <ChecklistLink boatId={boat.id} />
      {owner && (
        <Section flush title={text(messages['crew.owner'])}>
          <SailorRow sailor={owner} />
        </Section>
      )}
      <Crew boatId={boat.id} />
      <Parting kind="leave" name={boat.name} act={() => leaveBoat(boat.id)} />
    </Page>
  );
};
