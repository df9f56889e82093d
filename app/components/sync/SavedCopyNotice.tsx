import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {selectOnline} from '../../store/network';
import {useStoreState} from '../../store/store';
import {Notice} from '../../ui/Notice';
import {messages} from './messages';

interface SavedCopyNoticeProps {
  /** Of a `Saved` reply. */
  savedAt: string | undefined;
}

/** Marks what is shown from disk. With no connection at all, `OfflineBand` already says so. */
export const SavedCopyNotice: FC<SavedCopyNoticeProps> = ({savedAt}) => {
  const text = useText();
  const format = useFormat();
  const online = useStoreState(selectOnline);
  return (
    online &&
    !!savedAt && (
      <Notice
        icon="cloud-off-outline"
        text={text(messages.savedCopy, {savedAt: format.dateTime(savedAt)})}
      />
    )
  );
};
