import {type FC, useState} from 'react';
import {useMyEvents} from '../../components/race/useMyEvents';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {loadLine} from '../../services/start';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {ListRow} from '../../ui/lists/ListRow';
import {showToast} from '../../ui/Toast';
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
