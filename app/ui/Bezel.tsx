import type {FC} from 'react';
import {View, type ViewProps} from 'react-native';
import {InBezel, useTheme} from '../theme';

/** A black instrument panel, which continues the bars. All inside it takes colours made for black. */
export const Bezel: FC<ViewProps> = ({style, ...props}) => {
  const {bar} = useTheme().colors;
  return (
    <InBezel value>
      <View style={[{backgroundColor: bar}, style]} {...props} />
    </InBezel>
  );
};
