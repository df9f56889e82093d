import {type FC, useEffect, useMemo, useRef} from 'react';
import type {FlatList} from 'react-native';
import {TILE_LIST} from '../../components/posts/tileList';
import {SavedCopyNotice} from '../../components/sync/SavedCopyNotice';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useProfile, useShownPosts} from '../../services/social';
import {selectUserId} from '../../store/session';
import {useFeedInfiniteQuery} from '../../store/socialApi';
import {useStoreState} from '../../store/store';
import {usePages} from '../../store/usePages';
import {List} from '../../ui/lists/List';
import {FeedItem} from './FeedItem';
import {type GroupedPost, groupPosts} from './groupPosts';
import {messages} from './messages';
import {RequestsNotice} from './RequestsNotice';
import {Suggestions} from './Suggestions';
import {useBell} from './useBell';

const renderPost = ({item}: {item: GroupedPost}) => <FeedItem {...item} />;

export const Feed: FC = () => {
  const text = useText();
  const {open} = useNavigation();
  const userId = useStoreState(selectUserId);
  const {list, savedAt} = usePages(useFeedInfiniteQuery());
  const posts = useShownPosts(list.items);
  const grouped = useMemo(() => posts && groupPosts(posts), [posts]);
  const followsSomeone = !!useProfile(userId ?? undefined).data?.followingCount;
  const isOnlyMine = posts?.every(post => post.userId === userId);
  const search = {
    label: text(messages.search),
    onPress: () => open('SailorSearch'),
  };
  const bell = useBell();
  useTopBar(text(messages.title), [
    bell,
    {
      icon: 'plus',
      label: text(messages.compose),
      onPress: () => open('Compose'),
    },
    {icon: 'account-search-outline', ...search},
  ]);

  const scroller = useRef<FlatList<GroupedPost>>(null);
  const newest = posts?.[0];
  const justWrittenId =
    newest?.userId === userId &&
    !list.items?.some(({id}) => id === newest.id) &&
    newest.id;
  useEffect(() => {
    if (justWrittenId) {
      scroller.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [justWrittenId]);

  return (
    <>
      <SavedCopyNotice savedAt={savedAt} />
      {userId && <RequestsNotice userId={userId} />}
      <List
        {...TILE_LIST}
        {...list}
        ref={scroller}
        onRefresh={() => Promise.all([list.onRefresh(), bell.refetch()])}
        items={grouped}
        renderItem={renderPost}
        empty={{
          icon: 'waves',
          text: text(followsSomeone ? messages.quiet : messages.empty),
          action: search,
        }}
        footer={isOnlyMine && <Suggestions />}
      />
    </>
  );
};
