import type {AnalysedSail} from '@sailtrack/core/analysis';
import type {Comment} from '@sailtrack/core/api/comments';
import {isoTime} from '@sailtrack/core/time';
import truncate from 'lodash/truncate';
import type {FC} from 'react';
import {Avatar} from '../../components/photos/Avatar';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {Button} from '../../ui/Button';
import {type Playhead, useMomentEvery} from '../../ui/charts/playhead';
import {Section} from '../../ui/forms/Section';
import {Column} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {messages} from '../comments/messages';
import type {GoTo} from './useFocus';
import type {usePinnedComments} from './usePinnedComments';

interface PinButtonProps {
  postId: string;
  analysed: AnalysedSail;
  playhead: Playhead;
}

/** Each of the rest is a tap away, among all the comments. */
const MAX_ROWS = 8;
const MAX_LETTERS = 140;
const FOLLOW_EVERY_MS = 200;

const PinButton: FC<PinButtonProps> = ({postId, analysed, playhead}) => {
  const text = useText();
  const format = useFormat();
  const {open} = useNavigation();
  const atMs = useMomentEvery(playhead, FOLLOW_EVERY_MS);
  return (
    <Button
      variant="secondary"
      icon="comment-plus-outline"
      label={text(messages.pin, {time: format.timeIn(analysed)(atMs)})}
      // In a gap of the track there is no moment to pin it to.
      disabled={
        !analysed.track.some(({t}) => t[0] <= atMs && atMs <= t[t.length - 1])
      }
      onPress={() => open('Comments', {postId, at: isoTime(playhead.get())})}
    />
  );
};

interface PinnedRowProps {
  comment: Comment & {t: number};
  analysed: AnalysedSail;
  onPress?: () => void;
}

export const PinnedRow: FC<PinnedRowProps> = ({
  comment: {t, author, text},
  analysed,
  onPress,
}) => (
  <ListRow
    leading={<Avatar sailor={author} size={36} />}
    title={truncate(text.replace(/\s+/g, ' '), {
      length: MAX_LETTERS,
      separator: ' ',
      omission: '…',
    })}
    subtitle={`${useFormat().timeIn(analysed)(t)} · ${author.displayName}`}
    onPress={onPress}
  />
);

interface PinnedCommentsProps extends Omit<PinButtonProps, 'postId'> {
  comments: ReturnType<typeof usePinnedComments>;
  goTo: GoTo;
}

/** What has been said of the sail's moments, and the way to say something of this one. */
export const PinnedComments: FC<PinnedCommentsProps> = ({
  comments: {post, pinned},
  analysed,
  playhead,
  goTo,
}) => {
  const text = useText();
  const {open} = useNavigation();
  return (
    post && (
      <Section
        flush
        title={text(messages.title)}
        aside={
          <Button
            compact
            variant="plain"
            label={text(messages.all)}
            onPress={() => open('Comments', {postId: post.id})}
          />
        }>
        {pinned.slice(0, MAX_ROWS).map(comment => (
          <PinnedRow
            key={comment.id}
            {...{comment, analysed}}
            onPress={() => goTo(comment.t)}
          />
        ))}
        {!post.commentsOff && (
          <Column padded>
            <PinButton
              postId={post.id}
              analysed={analysed}
              playhead={playhead}
            />
          </Column>
        )}
      </Section>
    )
  );
};
