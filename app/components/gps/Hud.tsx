import type {Fix} from '@sailtrack/core/track';
import type {FC} from 'react';
import {View} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {themedSheet} from '../../theme';
import {Figure} from '../../ui/Figure';
import {messages} from './Hud.messages';

const useSheet = themedSheet(({colors}) => ({
  hud: {
    flexDirection: 'row',
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  cell: {flex: 1, paddingHorizontal: 2},
  divided: {borderLeftWidth: 1, borderColor: colors.divider},
}));

interface HudProps {
  fix: Fix | null;
  tripNm: number;
  size: number;
}

export const Hud: FC<HudProps> = ({fix, tripNm, size}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const first = {size, centered: true, style: sheet.cell};
  const next = {...first, style: [sheet.cell, sheet.divided]};
  return (
    <View style={sheet.hud}>
      <Figure
        {...first}
        label={text(messages.cog)}
        value={format.direction(fix?.cogDeg ?? null)}
      />
      <Figure
        {...next}
        label={text(messages.sog)}
        value={format.speedValue(fix?.sogKn ?? null)}
        unit={format.speedUnit}
      />
      <Figure
        {...next}
        label={text(messages.trip)}
        value={format.distanceValue(tripNm)}
        unit={format.distanceUnit}
      />
    </View>
  );
};
