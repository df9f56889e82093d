import type {FC} from 'react';
import {useText} from '../../locale/text';
import {clearLine, swapCourseSide} from '../../services/start';
import {selectStartSetup} from '../../store/start';
import {useStoreState} from '../../store/store';
import {ListRow} from '../../ui/lists/ListRow';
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
