import type {Season} from '@sailtrack/core/api/sails';
import {emptySeason} from '@sailtrack/core/summary';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {GUTTER, themedSheet, TOUCH_TARGET} from '../../theme';
import {Figure} from '../../ui/Figure';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {messages} from './messages';

interface SeasonFiguresProps {
  /** Newest first. With none, this year is shown empty. */
  seasons: Season[];
}

const useSheet = themedSheet(({colors}) => ({
  band: {paddingBottom: GUTTER, backgroundColor: colors.surface},
  head: {minHeight: TOUCH_TARGET, paddingLeft: GUTTER},
  figures: {paddingHorizontal: GUTTER, alignItems: 'flex-start'},
  figure: {flexGrow: 1, flexShrink: 1},
}));

export const SeasonFigures: FC<SeasonFiguresProps> = ({seasons}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const [chosen, choose] = useState(0);
  const index = Math.min(chosen, seasons.length - 1);
  const {year, sails, distanceNm, hours} =
    seasons[index] ?? emptySeason(new Date().getFullYear());
  const look = {size: 30, style: sheet.figure};

  return (
    <View style={sheet.band}>
      <Row gap={0} style={sheet.head}>
        <Text variant="heading" grow>
          {text(messages.season, {year: String(year)})}
        </Text>
        {seasons.length > 1 && (
          <>
            <IconButton
              repeats
              icon="chevron-left"
              label={text(messages['season.earlier'])}
              disabled={index === seasons.length - 1}
              onPress={() => choose(index + 1)}
            />
            <IconButton
              repeats
              icon="chevron-right"
              label={text(messages['season.later'])}
              disabled={index === 0}
              onPress={() => choose(index - 1)}
            />
          </>
        )}
      </Row>
      <Row style={sheet.figures}>
        <Figure
          {...look}
          label={text(messages['season.sails'])}
          value={format.number(sails)}
        />
        <Figure
          {...look}
          label={text(messages['season.distance'])}
          value={format.distanceValue(distanceNm)}
          unit={format.distanceUnit}
        />
        <Figure
          {...look}
          label={text(messages['season.hours'])}
          value={format.number(hours, hours < 100 ? 1 : 0)}
        />
      </Row>
    </View>
  );
};
