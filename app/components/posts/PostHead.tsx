import type {Post} from '@sailtrack/core/api/social';
import type {PostType, Visibility} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {GUTTER} from '../../theme';
import type {IconAction} from '../../ui/actions';
import {Chip} from '../../ui/Chip';
import {useMenu} from '../../ui/dialogs/useMenu';
import {IconButton} from '../../ui/IconButton';
import {Icon, type IconName} from '../../ui/icons/Icon';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {Avatar} from '../photos/Avatar';
import {VISIBILITY_ICONS} from '../sharing/VisibilityField';
import {messages} from './messages';
import {useAge} from './useAge';

interface PostHeadProps {
  post: Post;
  visibility: Visibility;
  actions: IconAction[];
  /** False on the author's own profile. */
  opensAuthor: boolean;
}

const TYPE_ICONS: Record<PostType, IconName> = {
  photo: 'camera-outline',
  training: 'sail-boat',
  race: 'flag-checkered',
};

const sheet = StyleSheet.create({
  head: {paddingRight: 4},
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: GUTTER,
    paddingVertical: 12,
  },
  details: {flexShrink: 1},
});

export const PostHead: FC<PostHeadProps> = ({
  post,
  visibility,
  actions,
  opensAuthor,
}) => {
  const text = useText();
  const {open} = useNavigation();
  const showMenu = useMenu();
  const age = useAge(post.createdAt);
  const {author, type} = post;
  const byline = (
    <>
      <Avatar sailor={author} />
      <Column grow gap={0}>
        <Text variant="strong" numberOfLines={1}>
          {author.displayName}
        </Text>
        <Row gap={4}>
          <Icon name={TYPE_ICONS[type]} size={14} color="textMuted" />
          <Text
            variant="caption"
            style={
              sheet.details
            }>{`${text(messages[`type.${type}`])} · ${age}`}</Text>
        </Row>
      </Column>
    </>
  );
  return (
    <Row gap={0} style={sheet.head}>
      {opensAuthor ? (
        <Touchable
          onPress={() => open('Sailor', {userId: author.id})}
          style={sheet.author}>
          {byline}
        </Touchable>
      ) : (
        <Row style={sheet.author}>{byline}</Row>
      )}
      {visibility !== 'public' && (
        <Chip
          icon={VISIBILITY_ICONS[visibility]}
          label={text(messages[`audience.${visibility}`])}
        />
      )}
      <IconButton
        icon="dots-vertical"
        color="textMuted"
        label={text(messages.menu)}
        onPress={() =>
          showMenu(
            text(messages.menuTitle, {name: author.displayName}),
            actions,
          )
        }
      />
    </Row>
  );
};
