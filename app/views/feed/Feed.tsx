import type {FC} from 'react';
import {useText} from '../../helpers/locale';
import {messages} from '../../navigation/messages';
import {useTopBar} from '../../navigation/useTopBar';

export const Feed: FC = () => {
  useTopBar(useText()(messages.feed));
  return null;
};
