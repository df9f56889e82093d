import type {FC} from 'react';
import {ImportProgress} from '../../components/import/ImportProgress';
import {useImport} from '../../components/import/useImport';
import {useText} from '../../locale/text';
import {messages as navigationMessages} from '../../navigation/messages';
import {useTopBar} from '../../navigation/useTopBar';
import {selectRecordingStatus} from '../../store/recording';
import {useStoreState} from '../../store/store';
import {messages} from './messages';
import {MySails} from './MySails';
import {UnderWay} from './UnderWay';

/** The Sail tab: the Record button over my sails, or the instruments while there is a recording. */
export const Record: FC = () => {
  const text = useText();
  const underWay = useStoreState(selectRecordingStatus) !== null;
  const {progress, importFiles} = useImport();
  useTopBar(
    text(navigationMessages.sail),
    underWay || progress
      ? []
      : [
          {
            icon: 'file-import-outline',
            label: text(messages.import),
            onPress: importFiles,
          },
        ],
  );

  return (
    <>
      {progress && <ImportProgress {...progress} />}
      {underWay ? <UnderWay /> : <MySails onImport={importFiles} />}
    </>
  );
};
