import {courseAt, positionAt, type Track} from '@sailtrack/core/track';
import {type FC, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {Glyph, useBearing, useProjection} from '../../components/map';
import {useChartColors} from '../../theme/chartColors';
import {type Playhead, useMoment} from '../../ui/charts/playhead';

interface BoatAtPlayheadProps {
  track: Track;
  playhead: Playhead;
}

const HALF = 14;

const sheet = StyleSheet.create({
  boat: {position: 'absolute', left: -HALF, top: -HALF, pointerEvents: 'none'},
});

const Hull = memo(() => (
  <Svg
    width={2 * HALF}
    height={2 * HALF}
    viewBox={`${-HALF} ${-HALF} ${2 * HALF} ${2 * HALF}`}>
    <Glyph shape="boat" color={useChartColors().ownBoat} />
  </Svg>
));

/** Drawn once and then only moved, since a drawing that changes is laid out again at every frame. */
export const BoatAtPlayhead: FC<BoatAtPlayheadProps> = ({track, playhead}) => {
  const project = useProjection();
  const bearingDeg = useBearing();
  const fix = positionAt(track, useMoment(playhead));
  if (!fix) {
    return null;
  }
  const {x, y} = project(fix);
  const rotate = `${(courseAt(track, fix) ?? bearingDeg) - bearingDeg}deg`;
  return (
    <View
      aria-hidden
      style={[
        sheet.boat,
        {transform: [{translateX: x}, {translateY: y}, {rotate}]},
      ]}>
      <Hull />
    </View>
  );
};
