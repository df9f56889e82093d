import type {Post} from '@sailtrack/core/api/social';
import {narrowerOf} from '@sailtrack/core/privacy';
import {memo} from 'react';
import {View} from 'react-native';
import {selectIsDeleted, selectMySail} from '../../services/library';
import {postSubject, useAnswered} from '../../services/social';
import {selectSyncState} from '../../store/outbox';
import {useStoreState} from '../../store/store';
import {GUTTER, themedSheet} from '../../theme';
import {SwipeRow} from '../../ui/lists/SwipeRow';
import {SyncBadge} from '../sync/SyncBadge';
import {PostAnswers} from './PostAnswers';
import {PostHead} from './PostHead';
import {PostPictures} from './PostPictures';
import {PostText} from './PostText';
import {PostThumbnails} from './PostThumbnails';
import {usePostActions} from './usePostActions';

interface PostTileProps {
  post: Post;
  opensAuthor: boolean;
  /** Over its comments, which need the room. */
  brief?: boolean;
}

const useSheet = themedSheet(({colors}) => ({
  post: {borderBottomWidth: 8, borderColor: colors.surface},
  face: {backgroundColor: colors.background},
  status: {paddingHorizontal: GUTTER, paddingBottom: 12},
}));

export const PostTile = memo(
  ({post: sent, opensAuthor, brief}: PostTileProps) => {
    const post = useAnswered(sent);
    const sheet = useSheet();
    const {menu, swipe} = usePostActions(post, !opensAuthor);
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
    const Pictures = brief ? PostThumbnails : PostPictures;
    const pictures = <Pictures sail={sail} photos={post.photoUrls} />;
    // Pictures that swipe keep that gesture for themselves.
    const picturesSwipe = post.photoUrls.length + (sail ? 1 : 0) > 1;
    const face = (
      <View style={sheet.face}>
        <PostHead
          post={post}
          visibility={narrowerOf(post.visibility, sail?.visibility)}
          actions={menu}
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
        {swipe.length > 0 && !brief ? (
          <SwipeRow actions={swipe}>{face}</SwipeRow>
        ) : (
          face
        )}
        {picturesSwipe && pictures}
        <PostAnswers post={post} opensComments={!brief} />
      </View>
    );
  },
);
