import type {Leg, Shift} from '@sailtrack/core/analysis';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {messages as sailMessages} from '../../components/sails/messages';
import {spansDays, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {messages} from './messages';
import {type Moment, MomentList} from './MomentList';
import type {Reading} from './reading';
import {useDescribeManoeuvre} from './useDescribeManoeuvre';

/** Of other turns, only a circle such as a penalty is listed. */
const FULL_TURN_DEG = 300;

const sheet = StyleSheet.create({folded: {marginTop: 16}});

/** Quick tacks and full turns, every shift, and every spell on port or starboard. On a race day they are folded away. */
export const Moments: FC<Reading> = ({
  races,
  study: {analysed, debrief},
  goTo,
}) => {
  const text = useText();
  const format = useFormat();
  const describeManoeuvre = useDescribeManoeuvre(debrief.figures);
  const {manoeuvres, shifts, legs, startedAt, endedAt} = analysed;
  const folded = races.length > 0;
  const shared = {
    onPress: goTo,
    folded,
    withDays: spansDays(startedAt, endedAt),
  };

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
    title: `${text(sailMessages[leg.side])} · ${text(messages[leg.pointOfSail])}`,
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
    <View style={folded && sheet.folded}>
      {(['quickTack', 'turn'] as const).map(kind => (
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
    </View>
  );
};
