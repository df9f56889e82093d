import type {FC} from 'react';
import {SailorFinder} from '../../components/sailors/SailorFinder';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {useChangeCrewMutation, useCrewQuery} from '../../store/boatsApi';
import {Button} from '../../ui/Button';
import {Chip} from '../../ui/Chip';
import {showError} from '../../ui/Toast';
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
    <SailorFinder>
      {sailor =>
        crew?.some(({id}) => id === sailor.id) ? (
          <Chip icon="check" label={text(messages['crew.aboard'])} />
        ) : (
          <Button
            compact
            variant="secondary"
            label={text(messages['crew.addThis'])}
            onPress={() => add(sailor.id)}
          />
        )
      }
    </SailorFinder>
  );
};
