import type {Start} from '@sailtrack/core/analysis';
import {isoTime, MINUTE_MS} from '@sailtrack/core/time';
import type {Stretch} from '@sailtrack/core/track';
import type {FC} from 'react';
import {useText} from '../../locale/text';
import {clampTo, rangeOf} from '../../ui/charts/playhead';
import {Notice} from '../../ui/Notice';
import {messages} from './messages';

interface CutStartsProps {
  starts: Start[];
  trim: Stretch;
  time: (moment: string) => string;
  onTrim: (trim: Stretch) => void;
}

/** The approach, and the run from the line. */
const START_REACH_MS = 2 * MINUTE_MS;

/** Names each start that the trim leaves out, and offers it back. */
export const CutStarts: FC<CutStartsProps> = ({starts, trim, time, onTrim}) => {
  const text = useText();
  const kept = rangeOf(trim.from, trim.to);
  return starts.map(({gunAt}, index) => {
    const gunMs = Date.parse(gunAt);
    const keep = () =>
      onTrim({
        from: isoTime(Math.min(kept.fromMs, gunMs - START_REACH_MS)),
        to: isoTime(Math.max(kept.toMs, gunMs + START_REACH_MS)),
      });
    return (
      clampTo(kept, gunMs) !== gunMs && (
        <Notice
          key={index}
          tone="warning"
          text={text(messages['trim.cutsStart'], {time: time(gunAt)})}
          action={{label: text(messages['trim.keepStart']), onPress: keep}}
        />
      )
    );
  });
};
