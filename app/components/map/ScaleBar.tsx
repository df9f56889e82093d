import {type Camera, metresPerPx} from '@sailtrack/core/chart';
import {METRES_PER_NM} from '@sailtrack/core/geo';
import type {FC} from 'react';
import {View} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {themedSheet} from '../../theme';
import {useChartColors} from '../../theme/chartColors';
import {Text} from '../../ui/Text';
import {messages} from './messages';

const MAX_WIDTH = 110;
/** Shorter than half a mile or kilometre, sailors count in metres. */
const METRES_BELOW = 0.5;

/** The largest 1, 2 or 5 times a power of ten within `limit`. */
const roundDown = (limit: number) => {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find(step => step * power <= limit) ?? 1);
};

const useSheet = themedSheet(({colors}) => ({
  length: {
    alignSelf: 'flex-start',
    paddingHorizontal: 2,
    fontSize: 12,
    lineHeight: 14,
    fontWeight: '600',
  },
  bar: {
    height: 5,
    marginBottom: 3,
    borderWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  half: {flex: 1, width: '50%', backgroundColor: colors.text},
}));

interface ScaleBarProps {
  camera: Camera;
}

export const ScaleBar: FC<ScaleBarProps> = ({camera}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const {plate} = useChartColors();
  const maxM = metresPerPx(camera) * MAX_WIDTH;
  const maxUnits = (maxM / METRES_PER_NM) * format.unitsPerNm;
  const inMetres = maxUnits < METRES_BELOW;
  const limit = inMetres ? maxM : maxUnits;
  const round = roundDown(limit);
  const length = inMetres
    ? format.metres(round)
    : `${format.number(round, round < 1 ? 1 : 0)}\u00a0${format.distanceUnit}`;
  return (
    <View accessible role="img" aria-label={text(messages.scale, {length})}>
      <Text
        allowFontScaling={false}
        style={[sheet.length, {backgroundColor: plate}]}>
        {length}
      </Text>
      <View style={[sheet.bar, {width: (MAX_WIDTH * round) / limit}]}>
        <View style={sheet.half} />
      </View>
    </View>
  );
};
