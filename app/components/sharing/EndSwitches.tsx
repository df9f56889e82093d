import {MAX_ZONES} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {errorText} from '../../locale/errorText';
import {useText} from '../../locale/text';
import {
  coverOf,
  type ExposedEnd,
  planToHide,
  type SailEnds,
} from '../../services/privacy';
import {EndSwitch} from './EndSwitch';
import {messages} from './messages';
import type {Sharing} from './useSharing';

interface EndSwitchesProps {
  sharing: Sharing;
  ends: SailEnds;
  /** Those of the exposed ends to show. */
  which: ExposedEnd[];
}

export const EndSwitches: FC<EndSwitchesProps> = ({
  sharing: {isOn, answer},
  ends,
  which,
}) => {
  const text = useText();
  const {fits, trim} = planToHide(
    ends,
    ends.exposed.filter(({id}) => isOn(id)),
  );

  const hintFor = (end: ExposedEnd) => {
    if (!isOn(end.id)) {
      return text(messages['end.shown']);
    }
    return fits
      ? text(messages['end.zone'], {count: coverOf(ends, [end]).zones.length})
      : trim
        ? text(messages['end.trim'], {max: MAX_ZONES})
        : errorText({code: 'no_room_to_hide'});
  };

  return which.map(end => (
    <EndSwitch
      key={end.id}
      {...{ends, end}}
      hint={hintFor(end)}
      hidden={isOn(end.id)}
      onChange={on => answer(end.id, on)}
    />
  ));
};
