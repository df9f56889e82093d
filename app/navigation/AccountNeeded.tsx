import type {FC} from 'react';
import {SignInPrompt} from '../views/sign-in/SignInPrompt';
import {useTopBar} from './useTopBar';

/** Takes the place of a whole screen, and so names the top bar too. */
export const AccountNeeded: FC = () => {
  useTopBar('Sailtrack');
  return <SignInPrompt />;
};
