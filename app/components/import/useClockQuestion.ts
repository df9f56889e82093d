import {
  type ClockDoubt,
  otherShiftMs,
  type Outing,
} from '@sailtrack/core/formats';
import {timeZoneOfTrack} from '@sailtrack/core/track';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import type {ClockAnswer} from '../../services/import';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {messages} from './messages';

/** Asks which clock a file's times are on. It gives `undefined` on Cancel. */
export const useClockQuestion = () => {
  const text = useText();
  const format = useFormat();
  const {open} = useNavigation();
  const {choose, confirm} = useDialogs();

  const askForStart = async ({track}: Outing) => {
    const wanted = await confirm({
      title: text(messages['clock.unset']),
      message: text(messages['clock.unset.why']),
      confirmLabel: text(messages['clock.unset.give']),
    });
    // If the sailor backs out of that screen, there is no answer and nothing more happens.
    return wanted
      ? new Promise<ClockAnswer>(resolve => {
          void open('SetClock', {
            startMs: track[0].t[0],
            timeZone: timeZoneOfTrack(track),
            onPick: (shiftMs: number) => resolve(() => shiftMs),
          });
        })
      : undefined;
  };

  return (outing: Outing, doubt: ClockDoubt) => {
    if (doubt === 'unset') {
      return askForStart(outing);
    }
    const {track} = outing;
    const {dateTime} = format.datesIn(timeZoneOfTrack(track));
    const choice = (value: ClockAnswer, reading: 'other' | 'written') => ({
      value,
      label: dateTime(track[0].t[0] + value(outing)),
      hint: text(messages[`clock.${doubt}.${reading}`]),
    });
    return choose<ClockAnswer>({
      title: text(messages['clock.question']),
      choices: [
        choice(each => otherShiftMs(each) ?? 0, 'other'),
        choice(() => 0, 'written'),
      ],
    });
  };
};
