import type {FC} from 'react';
import {ChartMap} from '../../components/map';
import {useText} from '../../helpers/locale';
import {messages} from '../../navigation/messages';
import {useTopBar} from '../../navigation/useTopBar';

export const Chart: FC = () => {
  useTopBar(useText()(messages.chart));
  return <ChartMap camera={null} />;
};
