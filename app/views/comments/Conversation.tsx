import type {Comment} from '@sailtrack/core/api/comments';
import type {Post} from '@sailtrack/core/api/social';
import {timeZoneOfSail} from '@sailtrack/core/summary';
import {SECOND_MS} from '@sailtrack/core/time';
import {type FC, useMemo, useRef} from 'react';
import type {FlatList} from 'react-native';
import {PostTile} from '../../components/posts/PostTile';
import {SavedCopyNotice} from '../../components/sync/SavedCopyNotice';
import {messages as errorMessages} from '../../locale/errorText.messages';
import {useText} from '../../locale/text';
import {TimeZone} from '../../locale/timeZone';
import {useAnswered, useShownComments} from '../../services/social';
import {useCommentsInfiniteQuery} from '../../store/socialApi';
import {usePages} from '../../store/usePages';
import {Button} from '../../ui/Button';
import {List} from '../../ui/lists/List';
import {Notice} from '../../ui/Notice';
import {CommentRow} from './CommentRow';
import {Composer} from './Composer';
import {messages} from './messages';

interface ConversationProps {
  post: Post;
  at?: string;
  reloadPost: () => unknown;
}

/** Often enough for two who are talking. */
const POLL_MS = 20 * SECOND_MS;

const NONE: Comment[] = [];

export const Conversation: FC<ConversationProps> = ({post, at, reloadPost}) => {
  const text = useText();
  const answered = useAnswered(post);
  const {commentsOff, sail} = answered;
  const query = useCommentsInfiniteQuery(post.id, {pollingInterval: POLL_MS});
  const {list, savedAt} = usePages(query);
  const oldestFirst = useMemo(
    () => list.items && [...list.items].reverse(),
    [list.items],
  );
  // With none counted there is nothing to wait for, nor to miss offline.
  const noneSent = post.comments === 0;
  const comments = useShownComments(
    oldestFirst ?? (noneSent ? NONE : undefined),
    post.id,
  );

  // The list opens at the latest comment, and stays there until the reader turns back.
  const scroller = useRef<FlatList<Comment>>(null);
  const atEnd = useRef(true);
  const offsetY = useRef(0);
  const contentHeight = useRef(0);
  const keepAtEnd = () =>
    atEnd.current &&
    scroller.current?.scrollToOffset({
      offset: contentHeight.current,
      animated: false,
    });

  return (
    <TimeZone value={sail?.startedAt ? timeZoneOfSail(sail) : undefined}>
      <SavedCopyNotice savedAt={savedAt} />
      <List
        ref={scroller}
        items={comments}
        error={noneSent ? undefined : list.error}
        onRefresh={() => Promise.all([reloadPost(), list.onRefresh()])}
        onRetry={list.onRetry}
        initialNumToRender={50}
        keyboardDismissMode="interactive"
        onContentSizeChange={(_, height) => {
          contentHeight.current = height;
          keepAtEnd();
        }}
        onLayout={keepAtEnd}
        onScroll={({
          nativeEvent: {contentOffset, contentSize, layoutMeasurement},
        }) => {
          const below =
            contentSize.height - layoutMeasurement.height - contentOffset.y;
          atEnd.current =
            below < 24 || (atEnd.current && contentOffset.y >= offsetY.current);
          offsetY.current = contentOffset.y;
        }}
        ListHeaderComponent={
          <>
            <PostTile brief post={post} opensAuthor />
            {query.hasNextPage && (
              <Button
                variant="plain"
                label={text(messages.earlier)}
                busy={list.loadingMore}
                onPress={list.onEndReached}
              />
            )}
          </>
        }
        renderItem={({item}) => <CommentRow comment={item} post={answered} />}
        empty={{
          icon: 'comment-outline',
          text: text(
            sail?.outline && !commentsOff
              ? messages['empty.sail']
              : messages.empty,
          ),
        }}
      />
      {commentsOff ? (
        <Notice
          icon="comment-off-outline"
          text={text(errorMessages.comments_off)}
        />
      ) : (
        <Composer
          post={answered}
          at={at}
          onSend={() => {
            atEnd.current = true;
            keepAtEnd();
          }}
        />
      )}
    </TimeZone>
  );
};
