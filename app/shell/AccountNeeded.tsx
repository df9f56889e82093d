import type {FC} from 'react';
import {SignInPrompt} from '../components/sailors/SignInPrompt';
import {useText} from '../locale/text';
import {messages} from '../navigation/messages';
import type {TabId} from '../navigation/tabs';
import {useTopBar} from '../navigation/useTopBar';

interface AccountNeededProps {
  tab?: TabId;
}

/** Takes the place of a whole screen, and so names the top bar too. */
export const AccountNeeded: FC<AccountNeededProps> = ({tab}) => {
  const text = useText();
  useTopBar(tab ? text(messages[tab]) : 'Sailtrack');
  return <SignInPrompt />;
};
