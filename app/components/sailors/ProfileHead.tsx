import type {Sailor} from '@sailtrack/core/api/accounts';
import type {BareProfile} from '@sailtrack/core/api/social';
import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {TOUCH_TARGET} from '../../theme';
import {Chip} from '../../ui/Chip';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {Avatar} from '../photos/Avatar';
import {messages} from './messages';

interface ProfileHeadProps {
  sailor: Sailor;
  /** Unset while it is not known. */
  profile?: BareProfile;
  /** The main button. */
  children?: ReactNode;
}

const sheet = StyleSheet.create({
  // On a narrow screen the name goes under the photo, where a long one has room.
  head: {flexWrap: 'wrap'},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 220},
  counts: {flexWrap: 'wrap'},
  count: {minHeight: TOUCH_TARGET, justifyContent: 'center', marginRight: 16},
});

export const ProfileHead: FC<ProfileHeadProps> = ({
  sailor,
  profile,
  children,
}) => {
  const text = useText();
  const {open} = useNavigation();

  const link = (list: 'followers' | 'following', count: number) => (
    <Touchable
      onPress={() => open('SailorList', {list, userId: sailor.id})}
      style={sheet.count}>
      <Text variant="strong" color="accent">
        {text(messages[list], {count})}
      </Text>
    </Touchable>
  );

  return (
    <Column padded>
      <Row gap={16} style={sheet.head}>
        <Avatar sailor={sailor} size={84} />
        <Column gap={0} style={sheet.words}>
          <Text variant="title">{sailor.displayName}</Text>
          {profile?.followsMe && (
            <Row>
              <Chip label={text(messages.followsMe)} />
            </Row>
          )}
          {profile && (
            <Row gap={0} style={sheet.counts}>
              {link('followers', profile.followerCount)}
              {link('following', profile.followingCount)}
            </Row>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
};
