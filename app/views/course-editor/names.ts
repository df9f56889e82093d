import type {CoursePart} from '../../components/race/courseParts';
import type {Translate} from '../../locale/text';
import {messages} from './messages';

export const partName = (
  text: Translate,
  {kind, buoys}: CoursePart,
  index: number,
): string =>
  kind === 'mark'
    ? text(buoys.length > 1 ? messages.gate : messages.mark, {number: index})
    : text(messages[kind]);

export const buoyName = (
  text: Translate,
  {kind, buoys}: CoursePart,
  end: number,
): string => {
  const gateEnds =
    buoys.length > 1
      ? [messages.firstBuoy, messages.secondBuoy]
      : [messages.buoy];
  return text(
    (kind === 'mark' ? gateEnds : [messages.pin, messages.boat])[end],
  );
};
