import type {User} from '@sailtrack/core/api/accounts';
import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {PostTile} from '../../components/posts/PostTile';
import {TILE_LIST} from '../../components/posts/tileList';
import {ProfileHead} from '../../components/sailors/ProfileHead';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useMyBoats} from '../../services/boats';
import {meSubject} from '../../services/session';
import {usePostsBy, useProfile, useShownPosts} from '../../services/social';
import {Button} from '../../ui/Button';
import {Section} from '../../ui/forms/Section';
import {List} from '../../ui/lists/List';
import {messages as sailorMessages} from '../sailor/messages';
import {messages} from './messages';
import {MyBoats} from './MyBoats';

interface MyProfileProps {
  me: User;
  /** The season. */
  children: ReactNode;
}

export const MyProfile: FC<MyProfileProps> = ({me, children}) => {
  const text = useText();
  const {open} = useNavigation();
  const profile = useProfile(me.id);
  const boats = useMyBoats();
  const posts = usePostsBy(me.id).list;
  const shownPosts = useShownPosts(posts.items, me.id);

  const head = (
    <View>
      <ProfileHead sailor={me} profile={profile.data}>
        <SyncBadge subject={meSubject('photoUrl')} />
        <Button
          variant="secondary"
          label={text(messages.edit)}
          onPress={() => open('EditProfile')}
        />
      </ProfileHead>
      {children}
      <MyBoats query={boats} />
      <Section title={text(sailorMessages.posts)}>{null}</Section>
    </View>
  );

  return (
    <List
      {...TILE_LIST}
      {...posts}
      items={shownPosts}
      onRefresh={() =>
        Promise.all([profile.refetch(), boats.refetch(), posts.onRefresh()])
      }
      ListHeaderComponent={head}
      renderItem={({item}) => <PostTile post={item} opensAuthor={false} />}
      empty={{
        icon: 'waves',
        text: text(messages.noPosts),
        action: {label: text(messages.post), onPress: () => open('Compose')},
      }}
    />
  );
};
