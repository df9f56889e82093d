import type {FC} from 'react';
import {useText} from '../../helpers/locale';
import {messages} from '../../navigation/messages';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {messages as settings} from '../settings/messages';

export const Profile: FC = () => {
  const text = useText();
  const {open} = useNavigation();
  useTopBar(text(messages.profile), [
    {
      icon: 'cog-outline',
      label: text(settings.title),
      onPress: () => open('Settings'),
    },
  ]);
  return null;
};
