import {
  type Camera,
  CHART_ATTRIBUTION,
  type Insets,
} from '@sailtrack/core/chart';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useText} from '../../locale/text';
import {selectOnline} from '../../store/network';
import {useStoreState} from '../../store/store';
import {useChartColors} from '../../theme/chartColors';
import {Notice} from '../../ui/Notice';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import {ScaleBar} from './ScaleBar';
import type {Coverage} from './useCoverage';

interface FurnitureProps extends Insets {
  camera: Camera;
  coverage: Coverage;
  quietNotice?: boolean;
}

const sheet = StyleSheet.create({
  frame: {position: 'absolute', pointerEvents: 'none'},
  foot: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 8,
    paddingBottom: 4,
  },
  attribution: {
    flexShrink: 1,
    textAlign: 'right',
    fontSize: 10,
    lineHeight: 14,
    paddingHorizontal: 3,
  },
});

/** The banner for a missing chart, the scale bar and the data's credit. */
export const Furniture = memo(
  ({camera, coverage, quietNotice, ...insets}: FurnitureProps) => {
    const text = useText();
    const {plate} = useChartColors();
    const online = useStoreState(selectOnline);
    const missing =
      coverage === 'missing' || (coverage === 'awaited' && !online);
    const why = text(
      online ? messages.unavailable : messages.unavailableOffline,
    );
    return (
      <View style={[sheet.frame, insets]}>
        {missing && !quietNotice && (
          <Notice tone="warning" icon="cloud-off-outline" text={why} />
        )}
        <View style={sheet.foot}>
          <ScaleBar camera={camera} />
          <Text
            variant="caption"
            allowFontScaling={false}
            style={[sheet.attribution, {backgroundColor: plate}]}>
            {missing && quietNotice && `${why}\n`}
            {CHART_ATTRIBUTION}
          </Text>
        </View>
      </View>
    );
  },
);
