import type {FC} from 'react';
import {errorText} from '../../locale/errorText';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useSailorList} from '../../services/social';
import {RADIUS, themedSheet, TOUCH_TARGET} from '../../theme';
import {Icon} from '../../ui/icons/Icon';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {Avatar} from '../photos/Avatar';
import {messages} from './messages';

interface CurrentFollowersProps {
  userId: string;
}

const NAMED = 3;

const useSheet = themedSheet(({colors}) => ({
  panel: {
    minHeight: TOUCH_TARGET,
    padding: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));

/** Approval only holds back new followers, so the offer shows those who are already in. */
export const CurrentFollowers: FC<CurrentFollowersProps> = ({userId}) => {
  const sheet = useSheet();
  const text = useText();
  const {open} = useNavigation();
  const {items, error} = useSailorList({list: 'followers', userId});
  if (items?.length === 0) {
    return <Text variant="caption">{text(messages['followers.none'])}</Text>;
  }

  const named = items?.slice(0, NAMED) ?? [];
  const names = named.map(({displayName}) => displayName).join(', ');
  const summary =
    items && items.length > NAMED
      ? text(messages['followers.more'], {names})
      : names;
  return (
    <Touchable
      onPress={() => open('SailorList', {list: 'followers', userId})}
      style={sheet.panel}>
      <Row>
        <Row gap={2}>
          {named.map(sailor => (
            <Avatar key={sailor.id} sailor={sailor} size={28} />
          ))}
        </Row>
        <Column grow gap={0}>
          <Text variant="strong">{text(messages['followers.title'])}</Text>
          <Text variant="caption">{error ? errorText(error) : summary}</Text>
        </Column>
        <Icon name="chevron-right" color="outline" />
      </Row>
    </Touchable>
  );
};
