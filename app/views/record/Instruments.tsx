import {SECOND_MS} from '@sailtrack/core/time';
import type {Fix} from '@sailtrack/core/track';
import type {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useNow} from '../../helpers/useNow';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {elapsedMs, type Recording} from '../../store/recording';
import {COLUMN_WIDTH, themedSheet} from '../../theme';
import {Figure} from '../../ui/Figure';
import {messages} from './messages';

interface InstrumentsProps {
  recording: Recording;
  fix: Fix | null;
}

const useSheet = themedSheet(({colors}) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  cell: {flex: 1, paddingTop: 12, paddingBottom: 8, paddingHorizontal: 4},
  second: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));

/** Speed and course over time and distance, as large as the screen allows. */
export const Instruments: FC<InstrumentsProps> = ({recording, fix}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const nowMs = useNow(SECOND_MS);
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const first = {centered: true, style: sheet.cell};
  const second = {centered: true, style: [sheet.cell, sheet.second]};
  const large = width / 5.8;
  const small = width / 10.5;

  return (
    <View>
      <View style={sheet.row}>
        <Figure
          {...first}
          size={large}
          label={text(messages.sog)}
          value={format.speedValue(fix?.sogKn ?? null)}
          unit={format.speedUnit}
        />
        <Figure
          {...second}
          size={large}
          label={text(messages.cog)}
          value={format.direction(fix?.cogDeg ?? null)}
        />
      </View>
      <View style={sheet.row}>
        <Figure
          {...first}
          size={small}
          label={text(messages.time)}
          value={format.clock(elapsedMs(recording, nowMs) / SECOND_MS)}
        />
        <Figure
          {...second}
          size={small}
          label={text(messages.distance)}
          value={format.distanceValue(recording.distanceNm)}
          unit={format.distanceUnit}
        />
      </View>
    </View>
  );
};
