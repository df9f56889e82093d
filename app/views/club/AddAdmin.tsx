import type {FC} from 'react';
import {SailorFinder} from '../../components/sailors/SailorFinder';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useSetAdminMutation} from '../../store/clubsApi';
import {Button} from '../../ui/Button';
import {showError} from '../../ui/Toast';
import {messages} from './messages';

interface AddAdminProps {
  clubId: string;
}

export const AddAdmin: FC<AddAdminProps> = ({clubId}) => {
  const text = useText();
  const {close} = useNavigation();
  const [setAdmin, {isLoading}] = useSetAdminMutation();
  useTopBar(text(messages.addAdmin));
  const add = (userId: string) =>
    setAdmin({clubId, userId, isAdmin: true}).unwrap().then(close, showError);
  return (
    <SailorFinder>
      {({id}) => (
        <Button
          compact
          variant="secondary"
          disabled={isLoading}
          label={text(messages.makeAdmin)}
          onPress={() => add(id)}
        />
      )}
    </SailorFinder>
  );
};
