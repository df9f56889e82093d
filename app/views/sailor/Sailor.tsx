import type {BareProfile} from '@sailtrack/core/api/social';
import type {FC} from 'react';
import {BoatRow} from '../../components/boats/BoatRow';
import {FollowButton} from '../../components/sailors/FollowButton';
import {ProfileHead} from '../../components/sailors/ProfileHead';
import {SeasonFigures} from '../../components/sailors/SeasonFigures';
import {useProfileLink} from '../../components/sailors/useProfileLink';
import {useSailorActions} from '../../components/sailors/useSailorActions';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useIsMe, useProfile} from '../../services/social';
import {
  useSailorBoatsQuery,
  useSailorSeasonsQuery,
} from '../../store/socialApi';
import {useMenu} from '../../ui/dialogs/useMenu';
import {Section} from '../../ui/forms/Section';
import {Loaded} from '../../ui/states/Loaded';
import {Activity} from './Activity';
import {messages} from './messages';

interface SailorProps {
  userId: string;
}

export const Sailor: FC<SailorProps> = ({userId}) => {
  const text = useText();
  const {close} = useNavigation();
  const showMenu = useMenu();
  const {remove, report, block} = useSailorActions();
  const isMe = useIsMe(userId);
  const link = useProfileLink(userId);
  const query = useProfile(userId);
  const totals = useSailorSeasonsQuery(userId);
  const boats = useSailorBoatsQuery(userId);

  const openMenu = (sailor: BareProfile) =>
    showMenu(sailor.displayName, [
      ...(sailor.followsMe ? [remove(sailor)] : []),
      report(sailor),
      block(sailor, close),
    ]);
  const other = isMe ? undefined : query.data;
  useTopBar(
    text(messages.title),
    other
      ? [
          {
            icon: 'dots-vertical',
            label: text(messages.menu),
            onPress: () => openMenu(other),
          },
          link,
        ]
      : query.data && [link],
  );

  return (
    <Loaded query={query}>
      {profile => (
        <Activity
          userId={userId}
          onRefresh={() =>
            Promise.all([query.refetch(), totals.refetch(), boats.refetch()])
          }>
          <ProfileHead sailor={profile} profile={profile}>
            {!isMe && <FollowButton sailor={profile} />}
          </ProfileHead>
          <Loaded query={totals}>
            {({seasons}) => <SeasonFigures seasons={seasons} />}
          </Loaded>
          {!!boats.data?.items.length && (
            <Section flush title={text(messages.boats)}>
              {boats.data.items.map(boat => (
                <BoatRow key={boat.id} boat={boat} />
              ))}
            </Section>
          )}
        </Activity>
      )}
    </Loaded>
  );
};
