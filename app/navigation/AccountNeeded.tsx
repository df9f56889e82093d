import type {FC} from 'react';
import {SignInPrompt} from '../components/states/SignInPrompt';
import {useText} from '../helpers/locale';
import {messages} from './messages';
import type {TabId} from './tabs';
import {useTopBar} from './useTopBar';

interface AccountNeededProps {
  tab?: TabId;
}

/** Takes the place of a whole screen, and so names the top bar too. */
export const AccountNeeded: FC<AccountNeededProps> = ({tab}) => {
  const text = useText();
  useTopBar(tab ? text(messages[tab]) : 'Sailtrack');
  return <SignInPrompt />;
};
