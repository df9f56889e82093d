import {rounded} from '../maths';
import {meanReading, type Span, type Timeline} from '../timeline';

/** No boat sails on its side: a logger that says so is mounted that way. */
const MAX_HEEL_DEG = 60;

export const windKnOver = ({channels}: Timeline, span: Span): number | null => {
  const kn = meanReading(channels.windKn, span);
  return kn && rounded(kn, 1);
};

/** To either side, since loggers don't agree on which is positive. */
export const heelDegOver = (
  {channels}: Timeline,
  span: Span,
): number | null => {
  const deg = meanReading(channels.heelDeg, span);
  return deg === null || Math.abs(deg) > MAX_HEEL_DEG
    ? null
    : rounded(Math.abs(deg), 1);
};
