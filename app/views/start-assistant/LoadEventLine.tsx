import {type FC, useState} from 'react';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {ListRow} from '../../components/ListRow';
import {useMyEvents} from '../../components/race/useMyEvents';
import {showToast} from '../../components/Toast';
import {useFormat} from '../../helpers/format';
import {useText} from '../../helpers/locale';
import {loadLine} from '../../services/start';
import {messages} from './messages';

export const LoadEventLine: FC = () => {
  const text = useText();
  const format = useFormat();
  const {choose, confirm} = useDialogs();
  const [openedAtMs] = useState(Date.now);
  const events = useMyEvents(openedAtMs).filter(({startLine}) => startLine);
  const title = text(messages.load);

  const load = async () => {
    if (events.length === 0) {
      await confirm({title, message: text(messages.noEvents)});
      return;
    }
    const event = await choose({
      title,
      choices: events.map(value => ({
        value,
        label: value.name,
        hint: format.dateTime(value.startsAt),
      })),
    });
    if (event?.startLine) {
      loadLine(event.startLine, event.marks[0]);
      showToast(text(messages.loaded));
    }
  };

  return <ListRow icon="flag-variant-outline" title={title} onPress={load} />;
};
