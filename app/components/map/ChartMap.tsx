import {type FC, useEffect, useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {unpackOverview} from '../../device/chartOverview';
import {useText} from '../../locale/text';
import {useChartColors} from '../../theme/chartColors';
import {useSize} from '../../ui/useSize';
import {LiveChart, type LiveChartProps} from './LiveChart';
import {messages} from './messages';

interface ChartMapProps extends Omit<LiveChartProps, 'size'> {
  /** What a screen reader calls it. */
  name?: string;
  style?: StyleProp<ViewStyle>;
}

const sheet = StyleSheet.create({
  frame: {overflow: 'hidden'},
  fill: {flex: 1},
});

let unpacking: Promise<void> | undefined;

/** The live chart. It fills its parent unless given a style. */
export const ChartMap: FC<ChartMapProps> = ({name, style, ...props}) => {
  const text = useText();
  const {water} = useChartColors();
  const [size, onLayout] = useSize();
  const [unpacked, setUnpacked] = useState(false);

  useEffect(() => {
    // On a full disk only the overview is lost.
    unpacking ??= unpackOverview().catch(() => {});
    void unpacking.then(() => setUnpacked(true));
  }, []);

  return (
    <View
      role="group"
      aria-label={name ?? text(messages.name)}
      onLayout={onLayout}
      style={[sheet.frame, {backgroundColor: water}, style ?? sheet.fill]}>
      {size && unpacked && <LiveChart size={size} {...props} />}
    </View>
  );
};
