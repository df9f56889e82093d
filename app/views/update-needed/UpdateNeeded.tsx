import type {FC} from 'react';
import {messages} from '../../locale/errorText.messages';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {Empty} from '../../ui/states/Empty';

export const UpdateNeeded: FC = () => {
  useTopBar('Sailtrack');
  return <Empty icon="update" text={useText()(messages.newer_data)} />;
};
