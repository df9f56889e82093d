import type {Fix} from '@sailtrack/core/track';
import {useMemo} from 'react';
import type {MapLine, MapMarker} from '../../components/map';
import {useText} from '../../helpers/locale';
import {useChartColors} from '../../helpers/theme/chartColors';
import {selectRecording} from '../../store/recording';
import {useStoreState} from '../../store/store';
import {messages} from './messages';

/** The track being recorded, and the boat: an arrow under way, a dot with no course. */
export const useOwnDrawings = (fix: Fix | null, visible: boolean) => {
  const text = useText();
  const colors = useChartColors();
  const trail = useStoreState(state =>
    visible ? selectRecording(state)?.trail : undefined,
  );
  const lines = useMemo(
    () => trail?.map((points): MapLine => ({points, color: colors.track})),
    [trail, colors],
  );
  const boat = fix && {
    id: 'boat',
    name: text(messages.ownBoat),
    position: fix,
    color: colors.ownBoat,
    ...(fix.cogDeg === null
      ? {shape: 'dot' as const, size: 18}
      : {shape: 'arrow' as const, headingDeg: fix.cogDeg}),
  };
  const markers: MapMarker[] = boat ? [boat] : [];
  return {lines, markers};
};
