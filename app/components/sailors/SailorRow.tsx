import type {Sailor} from '@sailtrack/core/api/accounts';
import type {FC, ReactNode} from 'react';
import {useNavigation} from '../../navigation/useNavigation';
import {ListRow} from '../../ui/lists/ListRow';
import {Avatar} from '../photos/Avatar';

interface SailorRowProps {
  sailor: Sailor;
  /** There is no profile to open. */
  closed?: boolean;
  children?: ReactNode;
}

export const SailorRow: FC<SailorRowProps> = ({sailor, closed, children}) => {
  const {open} = useNavigation();
  return (
    <ListRow
      leading={<Avatar sailor={sailor} size={48} />}
      title={sailor.displayName}
      trailing={children}
      onPress={closed ? undefined : () => open('Sailor', {userId: sailor.id})}
    />
  );
};
