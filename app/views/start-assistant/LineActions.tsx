import type {FC} from 'react';
import {ListRow} from '../../components/ListRow';
import {useText} from '../../helpers/locale';
import {clearLine, swapCourseSide} from '../../services/start';
import {selectStartSetup} from '../../store/start';
import {useStoreState} from '../../store/store';
import {LoadEventLine} from './LoadEventLine';
import {messages} from './messages';

export const LineActions: FC = () => {
  const text = useText();
  const {pin, boat} = useStoreState(selectStartSetup);
  return (
    <>
      <LoadEventLine />
      {pin && boat && (
        <ListRow
          icon="swap-vertical"
          title={text(messages.swap)}
          onPress={swapCourseSide}
        />
      )}
      {(pin || boat) && (
        <ListRow
          danger
          icon="close"
          title={text(messages.clear)}
          onPress={clearLine}
        />
      )}
    </>
  );
};
