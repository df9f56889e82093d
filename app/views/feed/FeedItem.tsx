import uniq from 'lodash/uniq';
import type {FC} from 'react';
import {View} from 'react-native';
import {PostTile} from '../../components/posts/PostTile';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {GUTTER, themedSheet} from '../../theme';
import {Button} from '../../ui/Button';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import type {GroupedPost} from './groupPosts';
import {messages} from './messages';

const useSheet = themedSheet(({colors}) => ({
  head: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.accentSoft,
  },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 4,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  lastRail: {bottom: 8},
}));

/** A post. Those from the same water share a heading, and a rail down their side. */
export const FeedItem: FC<GroupedPost> = ({post, group}) => {
  const sheet = useSheet();
  const text = useText();
  const {open} = useNavigation();
  const sailIds = uniq(group.flatMap(({sailId}) => sailId ?? []));
  const count = uniq(group.map(({userId}) => userId)).length;
  return (
    <View>
      {count > 1 && post === group[0] && (
        <Row style={sheet.head}>
          <Text grow variant="strong">
            {text(messages.together, {count})}
          </Text>
          <Button
            compact
            label={text(messages.compare)}
            onPress={() => open('Compare', {sailIds})}
          />
        </Row>
      )}
      <PostTile post={post} opensAuthor />
      {count > 1 && (
        <View style={[sheet.rail, post === group.at(-1) && sheet.lastRail]} />
      )}
    </View>
  );
};
