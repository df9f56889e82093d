import type {Fix} from '@sailtrack/core/track';
import {useMemo} from 'react';
import type {MapLine, MapMarker} from '../../components/map';
import {useText} from '../../locale/text';
import {selectGps} from '../../store/gps';
import {selectRecording} from '../../store/recording';
import {useStoreState} from '../../store/store';
import {useChartColors} from '../../theme/chartColors';
import {messages} from './messages';

/** The track being recorded, and the boat: an arrow under way, a dot with no course, a ring with no fix. */
export const useOwnDrawings = (fix: Fix | null, visible: boolean) => {
  const text = useText();
  const colors = useChartColors();
  const lastFix = useStoreState(selectGps).latest?.fix;
  const trail = useStoreState(state =>
    visible ? selectRecording(state)?.trail : undefined,
  );
  const lines = useMemo(
    () => trail?.map((points): MapLine => ({points, color: colors.track})),
    [trail, colors],
  );

  const boat = (position: Fix): MapMarker => {
    const dot = {id: 'boat', position, size: 18};
    if (!fix) {
      const label = text(messages.lastKnown);
      return {...dot, shape: 'ring', color: colors.noSignal, label};
    }
    const own = {color: colors.ownBoat, name: text(messages.ownBoat)};
    return fix.cogDeg === null
      ? {...dot, ...own}
      : {...dot, ...own, shape: 'arrow', size: 28, headingDeg: fix.cogDeg};
  };
  return {lines, markers: lastFix ? [boat(lastFix)] : []};
};
