import type {Notice} from '@sailtrack/core/api/inbox';
import type {NoticeKind} from '@sailtrack/core/limits';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/photos/Avatar';
import {useAge} from '../../components/posts/useAge';
import {relate} from '../../components/sailors/useSailorActions';
import {useText} from '../../locale/text';
import type {Destination} from '../../navigation/destinations';
import {useNavigation} from '../../navigation/useNavigation';
import {noteOf} from '../../services/push/notes';
import {GUTTER, themedSheet} from '../../theme';
import {Button} from '../../ui/Button';
import {Icon, type IconName} from '../../ui/icons/Icon';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {messages as sailorListMessages} from '../sailor-list/messages';
import {messages} from './messages';

const ICONS: Record<NoticeKind, IconName> = {
  cheer: 'hand-clap',
  comment: 'comment',
  follow: 'account-plus',
  request: 'account-clock',
  crew: 'sail-boat',
  entry: 'flag-variant',
  results: 'trophy',
  nearby: 'map-marker',
};

const subjectOf = (notice: Notice): Destination => {
  switch (notice.kind) {
    case 'cheer':
    case 'comment':
      return ['Comments', {postId: notice.postId}];
    case 'follow':
    case 'request':
      return ['Sailor', {userId: notice.sailor.id}];
    case 'crew':
      return ['Boat', {boatId: notice.boatId}];
    case 'entry':
      return ['Event', {eventId: notice.eventId}];
    case 'nearby':
      return ['Compare', {sailIds: [notice.sailId, notice.otherSailId]}];
    case 'results':
      return ['Results', {eventId: notice.eventId}];
  }
};

const FACE = 44;
const GAP = 14;

const useSheet = themedSheet(({colors}) => ({
  row: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  main: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  disc: {alignItems: 'center', justifyContent: 'center', borderRadius: FACE},
  emblem: {width: FACE, height: FACE, backgroundColor: colors.accentSoft},
  badge: {
    position: 'absolute',
    right: -8,
    bottom: -6,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accentFill,
  },
  answers: {
    paddingLeft: GUTTER + FACE + GAP,
    paddingRight: GUTTER,
    paddingBottom: 12,
  },
}));

interface NoticeRowProps {
  notice: Notice;
}

export const NoticeRow = memo(({notice}: NoticeRowProps) => {
  const sheet = useSheet();
  const text = useText();
  const {open} = useNavigation();
  const age = useAge(notice.createdAt);
  const {title, body} = noteOf(notice, text);
  const lead = 'sailor' in notice ? notice.sailor.displayName : title;
  const [before, ...after] = title.split(lead);
  const icon = ICONS[notice.kind];
  return (
    <View style={sheet.row}>
      <Touchable onPress={() => open(...subjectOf(notice))} style={sheet.main}>
        {'sailor' in notice ? (
          <View>
            <Avatar sailor={notice.sailor} size={FACE} />
            <View style={[sheet.disc, sheet.badge]}>
              <Icon name={icon} size={12} color="onAccent" />
            </View>
          </View>
        ) : (
          <View style={[sheet.disc, sheet.emblem]}>
            <Icon name={icon} color="accent" />
          </View>
        )}
        <Column grow gap={0}>
          <Text>
            {before}
            <Text variant="strong">{lead}</Text>
            {after.join(lead)}
          </Text>
          {!!body && (
            <Text color="textMuted" numberOfLines={2}>
              {body}
            </Text>
          )}
          <Text variant="caption" numberOfLines={1}>
            {notice.kind === 'comment' && notice.title
              ? `${age} · ${notice.title}`
              : age}
          </Text>
        </Column>
      </Touchable>
      {notice.kind === 'request' && (
        <Row gap={8} style={sheet.answers}>
          <Button
            grow
            compact
            label={text(sailorListMessages.approve)}
            onPress={() => relate('approve', notice.sailor)}
          />
          <Button
            grow
            compact
            variant="secondary"
            label={text(messages.decline)}
            onPress={() => relate('remove', notice.sailor)}
          />
        </Row>
      )}
    </View>
  );
});
