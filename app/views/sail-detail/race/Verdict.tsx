import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {messages as fleetMessages} from '../../../components/fleet/messages';
import {FINISH_ICON} from '../../../components/sails/raceMarks';
import {useSentence} from '../../../components/sails/useSentence';
import {useText} from '../../../locale/text';
import {GUTTER, themedSheet} from '../../../theme';
import {Icon, type IconName} from '../../../ui/icons/Icon';
import {Row} from '../../../ui/Layout';
import {Text} from '../../../ui/Text';
import type {RaceProps} from '../reading';
import {GunLink} from './GunLink';
import {Headline} from './Headline';
import {messages} from './messages';
import {CostRows, LEAD_WIDTH, RemarkRow} from './RemarkRow';

const useSheet = themedSheet(({colors}) => ({
  verdict: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  note: {
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  lead: {width: LEAD_WIDTH, alignItems: 'center'},
  practise: {backgroundColor: colors.accentSoft},
}));

const ICON_SIZE = 30;

/** What cost most, what went well and what to practise. */
export const Verdict: FC<RaceProps> = ({reading, debrief: {race, verdict}}) => {
  const sheet = useSheet();
  const text = useText();
  const sentence = useSentence(reading.whole);
  const {costs, noCosts, unjudged, wentWell, practise, standing} = verdict;
  const {comparing, otherCourse} = reading.news;

  const note = (icon: IconName, words: string) => (
    <Row style={sheet.note}>
      <View style={sheet.lead}>
        <Icon name={icon} size={ICON_SIZE} />
      </View>
      <Text grow variant="strong">
        {words}
      </Text>
    </Row>
  );

  return (
    <View style={sheet.verdict}>
      <Headline title={text(messages.verdict)}>
        <GunLink whole={reading.whole} ownId={reading.ownId} race={race} />
      </Headline>
      <CostRows reading={reading} costs={costs} />
      {noCosts &&
        (comparing
          ? note(
              'timer-sand',
              text(fleetMessages.comparing, {count: comparing}),
            )
          : note('timer-check-outline', sentence(noCosts)))}
      {unjudged && note(FINISH_ICON, sentence(unjudged))}
      {standing && note('podium', sentence(standing))}
      <RemarkRow
        reading={reading}
        remark={wentWell}
        label={text(messages.wentWell)}
        color="success">
        <Icon name="check-circle" color="success" size={ICON_SIZE} />
      </RemarkRow>
      <View style={sheet.practise}>
        <RemarkRow
          reading={reading}
          remark={practise}
          label={text(messages.practise)}
          color="accent">
          <Icon name="bullseye-arrow" color="accent" size={ICON_SIZE} />
        </RemarkRow>
      </View>
      {otherCourse?.[reading.part.race!] && (
        <Text variant="caption" style={sheet.note}>
          {text(messages.otherCourse)}
        </Text>
      )}
    </View>
  );
};
