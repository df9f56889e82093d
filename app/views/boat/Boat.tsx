import type {FC} from 'react';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {selectMyBoat, useMyBoats} from '../../services/boats';
import {useIsMe} from '../../services/social';
import {useStoreState} from '../../store/store';
import {Empty} from '../../ui/states/Empty';
import {Loading} from '../../ui/states/Loading';
import {CrewedBoat} from './CrewedBoat';
import {messages} from './messages';
import {OwnBoat} from './OwnBoat';

interface BoatProps {
  boatId: string;
}

export const Boat: FC<BoatProps> = ({boatId}) => {
  const text = useText();
  const {close} = useNavigation();
  const boat = useStoreState(state => selectMyBoat(state, boatId));
  // A notice may lead to a boat that the phone has yet to hear of.
  const {isFetching} = useMyBoats();
  const View = useIsMe(boat?.ownerId) ? OwnBoat : CrewedBoat;
  useTopBar(boat?.name ?? text(messages.title));
  if (!boat && isFetching) {
    return <Loading />;
  }
  return boat ? (
    <View boat={boat} />
  ) : (
    <Empty
      icon="sail-boat"
      text={text(messages.gone)}
      action={{label: text(common.close), onPress: close}}
    />
  );
};
