import type {FC} from 'react';
import {useText} from '../../locale/text';
import {sailSubject, selectMySail} from '../../services/library';
import {PRIVACY_SUBJECT} from '../../services/outbox';
import {selectNextBySubject} from '../../store/outbox';
import {useStoreState} from '../../store/store';
import {Notice} from '../../ui/Notice';
import {messages} from './messages';

interface AsOthersNoticeProps {
  sailId: string;
}

export const AsOthersNotice: FC<AsOthersNoticeProps> = ({sailId}) => {
  const text = useText();
  const visibility = useStoreState(
    state => selectMySail(state, sailId)?.visibility,
  );
  const waiting = useStoreState(selectNextBySubject);
  if (waiting.has(PRIVACY_SUBJECT) || waiting.has(sailSubject(sailId))) {
    return <Notice tone="warning" text={text(messages['asOthers.behind'])} />;
  }
  return (
    visibility && (
      <Notice
        icon="eye-outline"
        text={text(messages[`asOthers.${visibility}`])}
      />
    )
  );
};
