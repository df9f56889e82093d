import type {Sail} from '@sailtrack/core/api/sails';
import type {Post} from '@sailtrack/core/api/social';
import {type FC, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {PostTile} from '../../components/posts/PostTile';
import {TILE_LIST} from '../../components/posts/tileList';
import {SailTile} from '../../components/sails/SailTile';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {usePostsBy, useShownPosts} from '../../services/social';
import {useSailorSailsInfiniteQuery} from '../../store/socialApi';
import {usePages} from '../../store/usePages';
import {Segments} from '../../ui/choosers';
import {Column} from '../../ui/Layout';
import {List} from '../../ui/lists/List';
import {messages} from './messages';

interface ActivityProps {
  userId: string;
  /** Reloads what stands above the list. */
  onRefresh: () => unknown;
  /** What stands above the list, and scrolls with it. */
  children: ReactNode;
}

const TABS = ['sails', 'posts'] as const;
const TILE_GAP = {marginBottom: 8};

/** A sailor's sails or posts, as far as I may see them. */
export const Activity: FC<ActivityProps> = ({userId, onRefresh, children}) => {
  const text = useText();
  const {open} = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('sails');
  const sails = usePages(useSailorSailsInfiniteQuery(userId)).list;
  const posts = usePostsBy(userId).list;
  const shownPosts = useShownPosts(posts.items, userId);

  const head = (
    <View>
      {children}
      <Column padded>
        <Segments
          label={text(messages.show)}
          choices={TABS.map(value => ({value, label: text(messages[value])}))}
          value={tab}
          onChange={setTab}
        />
      </Column>
    </View>
  );

  return (
    <List<Sail | Post>
      {...TILE_LIST}
      {...(tab === 'sails' ? sails : {...posts, items: shownPosts})}
      onRefresh={() =>
        Promise.all([onRefresh(), sails.onRefresh(), posts.onRefresh()])
      }
      ListHeaderComponent={head}
      renderItem={({item}) =>
        'author' in item ? (
          <PostTile post={item} opensAuthor={false} />
        ) : (
          <SailTile
            sail={item}
            onPress={() => open('SailDetail', {sailId: item.id})}
            style={TILE_GAP}
          />
        )
      }
      empty={{
        icon: tab === 'sails' ? 'sail-boat' : 'waves',
        text: text(messages[`${tab}.empty`]),
      }}
    />
  );
};
