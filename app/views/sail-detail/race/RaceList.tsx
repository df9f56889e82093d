import {SECOND_MS} from '@sailtrack/core/time';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {raceName} from '../../../components/sails/raceNames';
import {useSentence} from '../../../components/sails/useSentence';
import {useFormat} from '../../../locale/format';
import {useText} from '../../../locale/text';
import {useNavigation} from '../../../navigation/useNavigation';
import {GUTTER, themedSheet} from '../../../theme';
import {Button} from '../../../ui/Button';
import {Icon} from '../../../ui/icons/Icon';
import {Row} from '../../../ui/Layout';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import {messages as sailMessages} from '../messages';
import type {Reading} from '../reading';
import {useGunName} from './GunLink';
import {Headline} from './Headline';
import {messages} from './messages';

const useSheet = themedSheet(({colors}) => ({
  list: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  race: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: GUTTER,
    paddingRight: GUTTER - 6,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  words: {flex: 1, gap: 2},
  head: {flexWrap: 'wrap', columnGap: 8},
  time: {marginLeft: 'auto', fontVariant: ['tabular-nums']},
  correct: {marginRight: -10},
}));

/** The day's races, each with the first line of its verdict. */
export const RaceList: FC<Reading> = ({whole, ownId, races, choose}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const {open} = useNavigation();
  const sentence = useSentence(whole);
  const gunName = useGunName({whole});
  return (
    <View style={sheet.list}>
      <Headline title={text(sailMessages.races)}>
        {ownId && (
          <Button
            compact
            variant="plain"
            label={text(messages.correctRaces)}
            onPress={() => open('EditRaces', {sailId: ownId})}
            style={sheet.correct}
          />
        )}
      </Headline>
      {races.map(({race, verdict: {costs, wentWell}}, index) => (
        <Touchable
          key={race.gun.t}
          onPress={() => choose({race: index})}
          style={sheet.race}>
          <View style={sheet.words}>
            <Row gap={0} style={sheet.head}>
              <Text variant="strong">{raceName(text, index)}</Text>
              <Text variant="caption">{gunName(race)}</Text>
              <Text variant="strong" style={sheet.time}>
                {format.clock((race.finish.t - race.gun.t) / SECOND_MS)}
              </Text>
            </Row>
            <Text>{sentence((costs.at(0) ?? wentWell).finding)}</Text>
          </View>
          <Icon name="chevron-right" color="outline" size={20} />
        </Touchable>
      ))}
    </View>
  );
};
