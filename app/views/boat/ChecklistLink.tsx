import type {FC} from 'react';
import {progressText} from '../../components/boats/progressText';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {selectChecklist} from '../../services/boats';
import {useStoreState} from '../../store/store';
import {Section} from '../../ui/forms/Section';
import {ListRow} from '../../ui/lists/ListRow';
import {messages} from '../checklist/messages';

interface ChecklistLinkProps {
  boatId: string;
}

export const ChecklistLink: FC<ChecklistLinkProps> = ({boatId}) => {
  const text = useText();
  const {open} = useNavigation();
  const items = useStoreState(state => selectChecklist(state, boatId));
  return (
    <Section flush>
      <ListRow
        icon="format-list-checks"
        title={text(messages.title)}
        value={progressText(text, items)}
        onPress={() => open('Checklist', {boatId})}
      />
    </Section>
  );
};
