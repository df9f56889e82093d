import {shiftEdits, timeZoneOfTrack, type Track} from '@sailtrack/core/track';
import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {Section} from '../../ui/forms/Section';
import {ListRow} from '../../ui/lists/ListRow';
import {messages} from '../set-clock/messages';
import type {EditValues} from './values';

interface ClockSectionProps {
  /** On the clock that the form holds now. */
  track: Track;
}

export const ClockSection: FC<ClockSectionProps> = ({track}) => {
  const text = useText();
  const format = useFormat();
  const {open} = useNavigation();
  const {setValues} = useFormikContext<EditValues>();
  const startMs = track[0].t[0];

  const pickClock = () =>
    open('SetClock', {
      startMs,
      timeZone: timeZoneOfTrack(track),
      onPick: (byMs: number) =>
        void setValues(values => ({
          ...shiftEdits(values, byMs),
          clockShiftMs: values.clockShiftMs + byMs,
        })),
    });

  return (
    <Section flush title={text(messages.section)}>
      <ListRow
        icon="clock-edit-outline"
        title={text(messages.row)}
        subtitle={text(messages.begins, {time: format.localDateTime(startMs)})}
        onPress={pickClock}
      />
    </Section>
  );
};
