import type {FC} from 'react';
import {LoadedSail} from '../../components/sails/LoadedSail';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {useSail} from '../../services/library';
import {EditForm} from './EditForm';
import {messages} from './messages';

interface EditSailProps {
  sailId: string;
  windOnly?: boolean;
}

export const EditSail: FC<EditSailProps> = ({sailId, windOnly}) => {
  const text = useText();
  const state = useSail(sailId);
  const {entry} = state;
  useTopBar(text(messages.title));

  return (
    <LoadedSail state={state}>
      {({track, analysed}) =>
        entry && (
          <EditForm
            entry={entry}
            track={track}
            analysed={analysed}
            windOnly={windOnly}
          />
        )
      }
    </LoadedSail>
  );
};
