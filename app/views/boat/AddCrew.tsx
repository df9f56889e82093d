import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {SailorFinder} from '../../components/sailors/SailorFinder';
import {SailorRow} from '../../components/sailors/SailorRow';
import {showError} from '../../components/Toast';
import {useText} from '../../helpers/locale';
import {useTopBar} from '../../navigation/useTopBar';
import {useChangeCrewMutation, useCrewQuery} from '../../store/boatsApi';
import {messages} from './messages';

interface AddCrewProps {
  boatId: string;
}

export const AddCrew: FC<AddCrewProps> = ({boatId}) => {
  const text = useText();
  const crew = useCrewQuery(boatId).data?.items;
  const [changeCrew] = useChangeCrewMutation();
  useTopBar(text(messages['crew.add']));
  const add = (userId: string) =>
    changeCrew({boatId, userId, aboard: true}).unwrap().catch(showError);
  return (
    <SailorFinder
      renderSailor={sailor => (
        <SailorRow sailor={sailor}>
          {crew?.some(({id}) => id === sailor.id) ? (
            <Chip icon="check" label={text(messages['crew.aboard'])} />
          ) : (
            <Button
              compact
              variant="secondary"
              label={text(messages['crew.addThis'])}
              onPress={() => add(sailor.id)}
            />
          )}
        </SailorRow>
      )}
    />
  );
};
