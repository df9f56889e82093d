import type {Manoeuvre} from '@sailtrack/core/analysis';
import {listedLossM, type SailFigures} from '@sailtrack/core/debrief';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Chip} from '../../ui/Chip';
import {messages} from './messages';
import type {Moment} from './MomentList';

/** A tack, gybe or turn in words, for a row or a card. */
export const useDescribeManoeuvre = ({tacks, gybes}: SailFigures) => {
  const text = useText();
  const format = useFormat();

  const rank = (manoeuvre: Manoeuvre) => {
    if (manoeuvre === tacks.best || manoeuvre === gybes.best) {
      return (
        <Chip
          tone="accent"
          icon="star"
          label={text(messages['manoeuvre.best'])}
        />
      );
    }
    const worst = manoeuvre === tacks.worst || manoeuvre === gybes.worst;
    return (
      worst && <Chip tone="warning" label={text(messages['manoeuvre.worst'])} />
    );
  };

  const cost = ({kind, lossM}: Manoeuvre) => {
    if (lossM === null) {
      return kind === 'tack' || kind === 'gybe'
        ? text(messages['manoeuvre.unmeasured'])
        : '';
    }
    const metres = listedLossM(lossM);
    return text(messages[metres < 0 ? 'manoeuvre.gained' : 'manoeuvre.lost'], {
      distance: format.metres(Math.abs(metres)),
    });
  };

  return (manoeuvre: Manoeuvre): Moment => ({
    t: manoeuvre.t,
    title: text(messages[manoeuvre.kind]),
    badge: rank(manoeuvre),
    value: cost(manoeuvre),
    details: [
      manoeuvre.minSogKn !== null &&
        text(messages['manoeuvre.slowest'], {
          speed: format.speed(manoeuvre.minSogKn),
        }),
      !!manoeuvre.recoveryS &&
        text(messages['manoeuvre.recovery'], {
          duration: format.duration(manoeuvre.recoveryS),
        }),
    ],
  });
};
