import type {Boat} from '@sailtrack/core/api/boats';
import type {FC} from 'react';
import {Section} from '../../components/forms/Section';
import {ListRow} from '../../components/ListRow';
import {Page} from '../../components/Page';
import {Photo} from '../../components/photos/Photo';
import {SailorRow} from '../../components/sailors/SailorRow';
import {UNKNOWN} from '../../helpers/format';
import {useText} from '../../helpers/locale';
import {leaveBoat} from '../../services/boats';
import {useProfile} from '../../services/social';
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
