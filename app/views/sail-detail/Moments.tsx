import type {
  AnalysedSail,
  Leg,
  Manoeuvre,
  Shift,
} from '@sailtrack/core/analysis';
import {listedLossM, type SailFigures} from '@sailtrack/core/debrief';
import type {FC} from 'react';
import {spansDays, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Chip} from '../../ui/Chip';
import {messages} from './messages';
import {type Moment, MomentList} from './MomentList';
import type {GoTo} from './useFocus';

interface MomentsProps {
  analysed: AnalysedSail;
  figures: SailFigures;
  /** On a race day the race's own legs come first. */
  folded: boolean;
  onPress: GoTo;
}

/** A list each, so that each is as long as its count. */
const KINDS = ['tack', 'quickTack', 'gybe', 'turn'] as const;
/** Of other turns, only a circle such as a penalty is listed. */
const FULL_TURN_DEG = 300;

/** Every tack and gybe, every shift and every leg. */
export const Moments: FC<MomentsProps> = ({
  analysed: {manoeuvres, shifts, legs, startedAt, endedAt},
  figures: {tacks, gybes},
  folded,
  onPress,
}) => {
  const text = useText();
  const format = useFormat();
  const shared = {onPress, folded, withDays: spansDays(startedAt, endedAt)};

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

  const describeManoeuvre = (manoeuvre: Manoeuvre): Moment => ({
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

  const describeShift = ({t, deltaDeg, effect}: Shift): Moment => ({
    t,
    title: text(messages[deltaDeg < 0 ? 'shift.left' : 'shift.right'], {
      angle: format.angle(Math.abs(deltaDeg)),
    }),
    value: text(messages[effect]),
  });

  const describeLeg = (leg: Leg): Moment => ({
    t: leg.t,
    durationS: leg.durationS,
    title: `${text(messages[leg.side])} · ${text(messages[leg.pointOfSail])}`,
    color: leg.side,
    value: format.speed(leg.avgSogKn),
    details: [
      format.duration(leg.durationS),
      leg.pointOfSail !== 'reach' &&
        text(messages['leg.vmg'], {speed: format.speed(Math.abs(leg.vmgKn))}),
      text(messages['leg.angle'], {angle: format.angle(leg.windAngleDeg)}),
      leg.windKn !== null &&
        text(messages['leg.wind'], {speed: format.windSpeed(leg.windKn)}),
      leg.heelDeg !== null &&
        text(messages['leg.heel'], {angle: format.angle(leg.heelDeg)}),
    ],
  });

  return (
    <>
      {KINDS.map(kind => (
        <MomentList
          key={kind}
          title={text(messages[`${kind}s`])}
          items={manoeuvres.filter(
            manoeuvre =>
              manoeuvre.kind === kind &&
              (kind !== 'turn' || manoeuvre.angleDeg >= FULL_TURN_DEG),
          )}
          describe={describeManoeuvre}
          {...shared}
        />
      ))}
      <MomentList
        title={text(messages.shifts)}
        items={shifts}
        describe={describeShift}
        {...shared}
      />
      <MomentList
        title={text(folded ? messages.boards : messages.legs)}
        items={legs}
        describe={describeLeg}
        {...shared}
      />
    </>
  );
};
