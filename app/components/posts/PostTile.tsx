import type {Post} from '@sailtrack/core/api/social';
import {narrowerOf} from '@sailtrack/core/privacy';
import {memo} from 'react';
import {View} from 'react-native';
import {selectIsDeleted, selectMySail} from '../../services/library';
import {postSubject, useIsMe} from '../../services/social';
import {selectSyncState} from '../../store/outbox';
import {useStoreState} from '../../store/store';
import {GUTTER, themedSheet} from '../../theme';
import {SwipeRow} from '../../ui/lists/SwipeRow';
import {SyncBadge} from '../sync/SyncBadge';
import {PostHead} from './PostHead';
import {PostPictures} from './PostPictures';
import {PostText} from './PostText';
import {usePostActions} from './usePostActions';

interface PostTileProps {
  post: Post;
  opensAuthor: boolean;
}

const useSheet = themedSheet(({colors}) => ({
  post: {borderBottomWidth: 8, borderColor: colors.surface},
  face: {backgroundColor: colors.background},
  status: {paddingHorizontal: GUTTER, paddingBottom: 12},
}));

export const PostTile = memo(({post, opensAuthor}: PostTileProps) => {
  const sheet = useSheet();
  const mine = useIsMe(post.userId);
  const actions = usePostActions(post, mine, !opensAuthor);
  const subject = postSubject(post.id);
  const waiting = useStoreState(
    state => selectSyncState(state, subject) !== 'synced',
  );
  // The phone's own copy is newer than the server's, and is there before the upload.
  const mySail = useStoreState(state =>
    post.sailId ? selectMySail(state, post.sailId) : undefined,
  );
  const sailDeleted = useStoreState(
    state => !!post.sailId && selectIsDeleted(state, post.sailId),
  );
  if (sailDeleted) {
    return null;
  }

  const sail = mySail ?? post.sail;
  const pictures = <PostPictures sail={sail} photos={post.photoUrls} />;
  // Pictures that swipe keep that gesture for themselves.
  const picturesSwipe = post.photoUrls.length + (sail ? 1 : 0) > 1;
  const face = (
    <View style={sheet.face}>
      <PostHead
        post={post}
        visibility={narrowerOf(post.visibility, sail?.visibility)}
        actions={actions}
        opensAuthor={opensAuthor}
      />
      {!!post.text && <PostText words={post.text} />}
      {waiting && (
        <View style={sheet.status}>
          <SyncBadge subject={subject} />
        </View>
      )}
      {!picturesSwipe && pictures}
    </View>
  );
  return (
    <View role="article" style={sheet.post}>
      {mine ? <SwipeRow actions={actions}>{face}</SwipeRow> : face}
      {picturesSwipe && pictures}
    </View>
  );
});
