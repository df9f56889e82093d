import type {FC} from 'react';
import {useProfile} from '../../services/social';
import {SailorRow} from '../sailors/SailorRow';

interface SailOwnerProps {
  userId: string;
}

export const SailOwner: FC<SailOwnerProps> = ({userId}) => {
  const {data: sailor} = useProfile(userId);
  return sailor && <SailorRow sailor={sailor} />;
};
