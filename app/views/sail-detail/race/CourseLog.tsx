import type {RaceLegKind} from '@sailtrack/core/analysis';
import type {LegFigures} from '@sailtrack/core/debrief';
import {SECOND_MS} from '@sailtrack/core/time';
import compact from 'lodash/compact';
import {type FC, Fragment, useState} from 'react';
import {FINISH_ICON, GUN_ICON} from '../../../components/sails/raceMarks';
import {legName} from '../../../components/sails/raceNames';
import {messages as raceMessages} from '../../../components/sails/races.messages';
import {useFormat} from '../../../locale/format';
import {useText} from '../../../locale/text';
import {Button} from '../../../ui/Button';
import {MarkHead} from '../../../ui/charts/TimeMarks';
import {Section} from '../../../ui/forms/Section';
import {Icon, type IconName} from '../../../ui/icons/Icon';
import {messages as sailMessages} from '../messages';
import type {RaceProps} from '../reading';
import {messages} from './messages';
import {Step} from './Step';

/** As they point on a chart that is wind up. */
const LEG_ICONS: Record<RaceLegKind, IconName> = {
  beat: 'arrow-up',
  reach: 'arrow-left-right',
  run: 'arrow-down',
};
/** Lit on each side of a mark. */
const ROUNDING_S = 15;
/** Less is a wave, or the GPS. */
const MIN_LOSS_S = 3;
/** An endurance race has a hundred. */
const LEGS_AT_ONCE = 12;
/** Legs whose lengths differ by more are not compared by time. */
const SAME_LENGTH = 0.03;

const turnsIn = (
  text: ReturnType<typeof useText>,
  {tacks, gybes}: Pick<LegFigures, 'tacks' | 'gybes'>,
) =>
  tacks + gybes > 0 &&
  text(messages.turns, {tacks, gybes, both: tacks > 0 && gybes > 0});

/** The penalty turns, capsizes and stops of one leg, and the rounding that ended it. */
export const LegEvents: FC<RaceProps & {index: number; alone?: boolean}> = ({
  reading: {whole, showEvidence},
  debrief: {legs, roundings},
  index,
  alone,
}) => {
  const text = useText();
  const format = useFormat();
  const {t} = whole.timeline;
  const rounding = roundings.at(index);
  const lost = (lossS: number) =>
    text(messages.lost, {duration: format.seconds(lossS)});
  return (
    <>
      {legs[index].incidents.map(({kind, from, to, lossS}) => (
        <Step
          key={from}
          node={<Icon name="alert" color="danger" size={20} />}
          title={text(messages.topic, {topic: kind})}
          value={lost(lossS)}
          color="danger"
          details={[format.time(t[from])]}
          onPress={() =>
            showEvidence({
              stretches: [{fromMs: t[from], toMs: t[to]}],
              atMs: t[from],
            })
          }
        />
      ))}
      {rounding && (
        <Step
          node={<MarkHead head={index + 1} size={20} />}
          end={alone ? 'last' : undefined}
          title={text(raceMessages.mark, {number: index + 1})}
          value={
            rounding.loss && rounding.loss.lossS >= MIN_LOSS_S
              ? lost(rounding.loss.lossS)
              : undefined
          }
          details={[
            text(messages.rounding, {
              inSpeed: format.speed(rounding.inKn),
              outSpeed: format.speed(rounding.outKn),
            }),
            turnsIn(text, rounding),
            !!rounding.recoveryS &&
              text(sailMessages['manoeuvre.recovery'], {
                duration: format.seconds(rounding.recoveryS),
              }),
          ]}
          onPress={() =>
            showEvidence({
              atMs: rounding.t,
              stretches: [
                {
                  fromMs: rounding.t - ROUNDING_S * SECOND_MS,
                  toMs: rounding.t + ROUNDING_S * SECOND_MS,
                },
              ],
            })
          }
        />
      )}
    </>
  );
};

/** The race in order: its start, each leg and rounding, and its finish. */
export const CourseLog: FC<RaceProps> = props => {
  const text = useText();
  const format = useFormat();
  const {part, choose, goTo} = props.reading;
  const {race, start, legs} = props.debrief;

  const [shown, setShown] = useState(LEGS_AT_ONCE);

  const turnsOf = (leg: LegFigures) => {
    const turns = compact([
      turnsIn(text, leg),
      leg.quickTacks && text(messages.quickTacks, {count: leg.quickTacks}),
    ]).join(', ');
    return turns && leg.turnsLossS > 0
      ? `${turns} (${format.seconds(leg.turnsLossS)})`
      : turns;
  };

  const againstLap = (
    {otherLap, durationS, straightM}: LegFigures,
    index: number,
  ) => {
    // Said once, on the later of the two.
    if (
      otherLap === null ||
      otherLap > index ||
      Math.abs(straightM / legs[otherLap].straightM - 1) > SAME_LENGTH
    ) {
      return null;
    }
    const gapS = durationS - legs[otherLap].durationS;
    return text(messages.againstLap, {
      gap: `${gapS < 0 ? '−' : '+'}${format.clock(gapS)}`,
      leg: legName(text, legs, otherLap),
    });
  };

  return (
    <Section flush title={text(messages.course)}>
      <Step
        opens
        end="first"
        node={<Icon name={GUN_ICON} size={20} />}
        title={text(raceMessages.start)}
        details={[
          `${text(sailMessages['start.speed'])} ${format.speed(start.speedAtGunKn)}`,
        ]}
        onPress={() => choose({...part, leg: 'start'})}
      />
      {legs.slice(0, shown).map((leg, index) => (
        <Fragment key={leg.t}>
          <Step
            opens
            node={<Icon name={LEG_ICONS[leg.kind]} color="accent" size={20} />}
            title={legName(text, legs, index)}
            value={format.clock(leg.durationS)}
            details={[
              againstLap(leg, index),
              text(sailMessages['leg.vmg'], {speed: format.speed(leg.vmgKn)}),
              leg.straightM > 0 &&
                text(messages.extra, {
                  share: Math.max(0, leg.distanceM / leg.straightM - 1),
                }),
              turnsOf(leg),
            ]}
            onPress={() => choose({...part, leg: index})}
          />
          <LegEvents {...props} index={index} />
        </Fragment>
      ))}
      {legs.length > shown && (
        <Button
          variant="plain"
          label={text(sailMessages.showMore, {count: legs.length - shown})}
          onPress={() => setShown(shown + LEGS_AT_ONCE)}
        />
      )}
      <Step
        end="last"
        node={<Icon name={FINISH_ICON} size={20} />}
        title={text(raceMessages.finish)}
        value={text(messages.timeAbout, {time: format.time(race.finish.t)})}
        onPress={() => goTo(race.finish.t)}
      />
    </Section>
  );
};
