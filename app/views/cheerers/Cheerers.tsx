import type {FC} from 'react';
import {FollowButton} from '../../components/sailors/FollowButton';
import {SailorRow} from '../../components/sailors/SailorRow';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {selectShownSailors} from '../../services/social';
import {selectUserId} from '../../store/session';
import {useCheerersInfiniteQuery} from '../../store/socialApi';
import {useStoreState} from '../../store/store';
import {usePages} from '../../store/usePages';
import {List} from '../../ui/lists/List';
import {messages} from './messages';

interface CheerersProps {
  postId: string;
}

export const Cheerers: FC<CheerersProps> = ({postId}) => {
  const text = useText();
  const myId = useStoreState(selectUserId);
  const {list} = usePages(useCheerersInfiniteQuery(postId));
  const sailors = useStoreState(state =>
    selectShownSailors(state, list.items, 'other'),
  );
  useTopBar(text(messages.title));
  return (
    <List
      {...list}
      items={sailors}
      renderItem={({item}) => (
        <SailorRow sailor={item}>
          {item.id !== myId && <FollowButton compact sailor={item} />}
        </SailorRow>
      )}
      empty={{icon: 'hand-clap', text: text(messages.empty)}}
    />
  );
};
