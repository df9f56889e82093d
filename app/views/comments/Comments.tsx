import type {FC} from 'react';
import {isGone} from '../../client';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {usePost} from '../../services/social';
import {Loaded} from '../../ui/states/Loaded';
import {Conversation} from './Conversation';
import {messages} from './messages';

interface CommentsProps {
  postId: string;
  /** A moment of the post's sail, to pin the next comment to. */
  at?: string;
}

export const Comments: FC<CommentsProps> = ({postId, at}) => {
  const text = useText();
  const {refetch, ...query} = usePost(postId);
  useTopBar(text(messages.title));
  return (
    <Loaded query={isGone(query.error) ? query : {...query, refetch}}>
      {post => <Conversation post={post} at={at} reloadPost={refetch} />}
    </Loaded>
  );
};
