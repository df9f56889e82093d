import type {FC, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

interface ChartAndPanelProps {
  panel?: ReactNode;
  /** The chart. */
  children: ReactNode;
}

const sheet = StyleSheet.create({
  stacked: {flex: 1},
  beside: {flex: 1, flexDirection: 'row'},
  // A fixed share, so that the chart does not move as the panel fills.
  panelBelow: {height: '40%'},
  panelBeside: {width: '40%', maxWidth: 380},
});

/** A chart over its list or, in a wide window, beside it. */
export const ChartAndPanel: FC<ChartAndPanelProps> = ({panel, children}) => {
  const {width, height} = useWindowDimensions();
  const beside = width > height;
  return (
    <View style={beside ? sheet.beside : sheet.stacked}>
      {children}
      {!!panel && (
        <View style={beside ? sheet.panelBeside : sheet.panelBelow}>
          {panel}
        </View>
      )}
    </View>
  );
};
