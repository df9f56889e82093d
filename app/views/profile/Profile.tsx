import type {FC} from 'react';
import {SeasonFigures} from '../../components/sailors/SeasonFigures';
import {SignInPrompt} from '../../components/sailors/SignInPrompt';
import {useProfileLink} from '../../components/sailors/useProfileLink';
import {useText} from '../../locale/text';
import {messages} from '../../navigation/messages';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {selectMyProfile} from '../../services/session/profile';
import {useStoreState} from '../../store/store';
import {Page} from '../../ui/Page';
import {messages as settingsMessages} from '../settings/messages';
import {MyProfile} from './MyProfile';
import {selectMySeasons} from './seasons';

export const Profile: FC = () => {
  const text = useText();
  const {open} = useNavigation();
  const me = useStoreState(selectMyProfile);
  const seasons = <SeasonFigures seasons={useStoreState(selectMySeasons)} />;
  const link = useProfileLink(me?.id);
  useTopBar(text(messages.profile), [
    {
      icon: 'cog-outline',
      label: text(settingsMessages.title),
      onPress: () => open('Settings'),
    },
    ...(me ? [link] : []),
  ]);
  return me ? (
    <MyProfile me={me}>{seasons}</MyProfile>
  ) : (
    <Page>
      {seasons}
      <SignInPrompt />
    </Page>
  );
};
