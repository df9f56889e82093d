import type {FC} from 'react';
import {SailorRow} from '../../components/sailors/SailorRow';
import {useProfile} from '../../services/social';

interface SailOwnerProps {
  userId: string;
}

export const SailOwner: FC<SailOwnerProps> = ({userId}) => {
  const {data: sailor} = useProfile(userId);
  return sailor && <SailorRow sailor={sailor} />;
};
