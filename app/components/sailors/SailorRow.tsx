import type {Sailor} from '@sailtrack/core/api/accounts';
import type {FoundSailor} from '@sailtrack/core/api/social';
import type {FC, ReactNode} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {ListRow} from '../../ui/lists/ListRow';
import {Avatar} from '../photos/Avatar';
import {messages} from './messages';

interface SailorRowProps {
  sailor: Sailor & Partial<FoundSailor>;
  /** There is no profile to open. */
  closed?: boolean;
  children?: ReactNode;
}

export const SailorRow: FC<SailorRowProps> = ({sailor, closed, children}) => {
  const text = useText();
  const {open} = useNavigation();
  const {boat, followsMe, tie} = sailor;
  const lines = [
    [boat?.className, boat?.sailNumber],
    [
      followsMe && text(messages.followsMe),
      tie && text(messages[`tie.${tie}`]),
    ],
  ].map(facts => facts.filter(Boolean).join(' · '));
  return (
    <ListRow
      leading={<Avatar sailor={sailor} size={48} />}
      title={sailor.displayName}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={children}
      onPress={closed ? undefined : () => open('Sailor', {userId: sailor.id})}
    />
  );
};
