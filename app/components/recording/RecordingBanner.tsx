import type {FC} from 'react';
import {useText} from '../../locale/text';
import {messages} from '../../services/recorder/messages';
import {selectRecording, selectRecordingStatus} from '../../store/recording';
import {useStoreState} from '../../store/store';
import {Notice} from '../../ui/Notice';
import {RecordingStrip} from './RecordingStrip';

interface RecordingBannerProps {
  withStrip: boolean;
}

/** What a screen shows of the recording under way. */
export const RecordingBanner: FC<RecordingBannerProps> = ({withStrip}) => {
  const text = useText();
  const status = useStoreState(selectRecordingStatus);
  const fault = useStoreState(state => selectRecording(state)?.fault);
  return (
    <>
      {status && withStrip && <RecordingStrip status={status} />}
      {fault && <Notice tone="error" text={text(messages[fault])} />}
    </>
  );
};
