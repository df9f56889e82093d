import type {FC} from 'react';
import {useText} from '../../helpers/locale';
import {Notice} from '../Notice';
import {messages} from './messages';

interface SavedCopyNoticeProps {
  /** Of a `Saved` reply. */
  savedAt: string | undefined;
}

/** Marks what is shown from disk because the server is out of reach. */
export const SavedCopyNotice: FC<SavedCopyNoticeProps> = ({savedAt}) => {
  const text = useText();
  return (
    !!savedAt && (
      <Notice
        icon="cloud-off-outline"
        text={text(messages.savedCopy, {savedAt: Date.parse(savedAt)})}
      />
    )
  );
};
