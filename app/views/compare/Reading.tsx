import {
  aboutGains,
  aboutLineUp,
  aboutStanding,
  type FleetFinding,
  sideBySide,
} from '@sailtrack/core/fleet';
import {SECOND_MS} from '@sailtrack/core/time';
import partition from 'lodash/partition';
import {type FC, memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useText} from '../../locale/text';
import {GUTTER, themedSheet, TOUCH_TARGET} from '../../theme';
import type {TimeRange} from '../../ui/charts/playhead';
import {Section} from '../../ui/forms/Section';
import {Icon} from '../../ui/icons/Icon';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {GainsTable} from './GainsTable';
import {messages} from './messages';
import {Places} from './Places';
import type {Duel, Pair, Scene} from './scene';
import {useFleetSentence} from './useFleetSentence';

interface Showing {
  /** The stretches that the chart shows. */
  shown: TimeRange[] | null;
  onShow: (stretches: TimeRange[]) => void;
}

/** A sentence, with the stretches that it speaks of. */
interface Claim {
  finding: FleetFinding;
  stretches: TimeRange[];
}

const useSheet = themedSheet(({colors}) => ({
  claim: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  shown: {backgroundColor: colors.accentSoft},
  note: {paddingHorizontal: GUTTER},
}));

const Claims: FC<Showing & {claims: Claim[]}> = ({claims, shown, onShow}) => {
  const sheet = useSheet();
  const say = useFleetSentence();
  return claims.map(({finding, stretches}, index) => (
    <Touchable
      key={index}
      onPress={() => onShow(stretches)}
      style={[sheet.claim, stretches === shown && sheet.shown]}>
      <Text grow>{say(finding)}</Text>
      <Icon name="map-search-outline" size={20} color="accent" />
    </Touchable>
  ));
};

/** From the first of the two boats beginning a leg to the last ending it. */
const stretchOfLeg = ({boat, rival}: Duel, leg: number): TimeRange => {
  const both = [boat, rival].map(({passages}) => passages[leg]);
  return {
    fromMs: Math.min(
      ...both.map(({endT, durationS}) => endT - durationS * SECOND_MS),
    ),
    toMs: Math.max(...both.map(({endT}) => endT)),
  };
};

const Gains: FC<Showing & {duel: Duel}> = ({duel, ...showing}) => {
  const sheet = useSheet();
  const text = useText();
  const say = useFleetSentence();
  const {overall, claims} = useMemo(() => {
    const {legs, ...rest} = aboutGains(duel.race, duel.boat, duel.rival);
    return {
      ...rest,
      claims: legs.map((finding, leg) => ({
        finding,
        stretches: [stretchOfLeg(duel, leg)],
      })),
    };
  }, [duel]);
  return (
    <>
      <Section>
        <Text variant="heading">{overall.map(say).join(' ')}</Text>
        <GainsTable {...duel} />
      </Section>
      <Section flush title={text(messages.legs)}>
        <Claims claims={claims} {...showing} />
        <Text variant="caption" style={sheet.note}>
          {text(messages.method)}
        </Text>
      </Section>
    </>
  );
};

interface InFleetProps {
  duel: Duel;
  markNumbers: number[];
}

const InFleet = memo(({duel: {race, boat}, markNumbers}: InFleetProps) => {
  const text = useText();
  const say = useFleetSentence();
  const {standing} = boat;
  const [places, others] = partition(aboutStanding(race, boat), ({id}) =>
    ['places', 'finishPlace'].includes(id),
  );
  return (
    standing && (
      <Section title={text(messages.inFleet, {count: standing.boats})}>
        <Places
          places={standing.places}
          markNumbers={markNumbers}
          label={places.map(say).join(' ')}
        />
        {others.map((finding, index) => (
          <Text key={index}>{say(finding)}</Text>
        ))}
      </Section>
    )
  );
});

interface ReadingProps extends Showing {
  scene: Scene;
  pair: Pair;
}

/** Where the seconds went, how the boat stood in the fleet, and how the two went side by side. */
export const Reading = memo(({scene, pair, ...showing}: ReadingProps) => {
  const sheet = useSheet();
  const text = useText();
  const say = useFleetSentence();
  const {duel, range} = scene;
  const {boat, rival} = pair;
  const lineUps = useMemo(
    () =>
      (rival ? sideBySide(boat.sail, rival.sail, range) : []).map(lineUp => ({
        finding: aboutLineUp(boat, rival!, lineUp),
        stretches: lineUp.stretches,
      })),
    [boat, rival, range],
  );
  return (
    <View>
      {duel && <Gains duel={duel} {...showing} />}
      {duel && <InFleet duel={duel} markNumbers={scene.markNumbers} />}
      <Section flush title={text(messages.sideBySide)}>
        <Claims claims={lineUps} {...showing} />
        {lineUps.length === 0 && (
          <Text color="textMuted" style={sheet.note}>
            {rival
              ? say({id: 'noLineUp', values: {}})
              : text(messages.pickRival)}
          </Text>
        )}
      </Section>
    </View>
  );
});
