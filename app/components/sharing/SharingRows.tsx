import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import type {SailEntry} from '../../store/sails';
import {selectSignedIn} from '../../store/session';
import {useStoreState} from '../../store/store';
import {ListRow} from '../../ui/lists/ListRow';
import {messages} from './messages';

interface SharingRowsProps {
  entry: SailEntry;
  partlyHidden: boolean;
}

/** On my own sail's screen. */
export const SharingRows: FC<SharingRowsProps> = ({entry, partlyHidden}) => {
  const text = useText();
  const {open} = useNavigation();
  const sailId = entry.id;
  if (!useStoreState(selectSignedIn) || entry.sample) {
    return null;
  }
  return (
    <>
      <ListRow
        icon="waves"
        title={text(messages.post)}
        onPress={() => open('Compose', {sailId})}
      />
      {entry.uploaded && (
        <ListRow
          icon="eye-outline"
          title={text(messages.asOthers)}
          subtitle={text(
            partlyHidden
              ? messages['asOthers.cut']
              : messages['asOthers.whole'],
          )}
          onPress={() => open('SailDetail', {sailId, asOthers: true})}
        />
      )}
    </>
  );
};
