import type {RaceEvent} from '@sailtrack/core/api/events';
import type {Layout} from '@sailtrack/core/race';
import type {FC} from 'react';
import {messages as raceMessages} from '../../components/race/messages';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useUpdateEventMutation} from '../../store/eventsApi';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Section} from '../../ui/forms/Section';
import {ListRow} from '../../ui/lists/ListRow';
import {showError} from '../../ui/Toast';
import {messages} from './messages';

interface CourseControlProps {
  event: RaceEvent;
}

export const CourseControl: FC<CourseControlProps> = ({event}) => {
  const text = useText();
  const format = useFormat();
  const {choose} = useDialogs();
  const {open} = useNavigation();
  const [update] = useUpdateEventMutation();
  const {id, status, startsAt, marks, shortenedAtMark} = event;

  const endings = [
    {value: null, label: text(messages.fullCourse)},
    ...marks.map((_, value) => ({
      value,
      label: text(messages.shortenAt, {number: value + 1}),
    })),
  ];

  const shorten = async () => {
    const mark = await choose<number | null>({
      title: text(messages.shorten),
      choices: endings,
      value: shortenedAtMark,
    });
    if (mark !== undefined) {
      await update({id, shortenedAtMark: mark}).unwrap().catch(showError);
    }
  };

  const editCourse = (correction: boolean) =>
    open('CourseEditor', {
      layout: event,
      onPick: (layout: Layout) => update({id, correction, ...layout}).unwrap(),
    });

  return (
    <>
      <Section flush title={text(messages.gun)}>
        <ListRow
          icon="timer-outline"
          title={text(messages.newGun)}
          subtitle={text(messages.newGunHint)}
          value={format.timeWithSeconds(startsAt)}
          onPress={() => open('NewGun', {event})}
        />
      </Section>
      <Section flush title={text(raceMessages.course)}>
        {status === 'live' && (
          <ListRow
            icon="cursor-move"
            title={text(messages.move)}
            subtitle={text(messages.moveHint)}
            onPress={() => editCourse(false)}
          />
        )}
        <ListRow
          icon="content-cut"
          title={text(messages.shorten)}
          subtitle={endings.find(({value}) => value === shortenedAtMark)?.label}
          onPress={shorten}
        />
        <ListRow
          icon="pencil-outline"
          title={text(messages.correct)}
          subtitle={text(messages.correctHint)}
          onPress={() => editCourse(true)}
        />
      </Section>
    </>
  );
};
