import type {FC} from 'react';
import {View} from 'react-native';
import {useText} from '../../locale/text';
import type {ExportProgress} from '../../services/export';
import {themedSheet} from '../../theme';
import {Column} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {messages} from './messages';

const useSheet = themedSheet(({colors}) => ({
  groove: {backgroundColor: colors.divider},
  bar: {height: 6, backgroundColor: colors.accent},
}));

export const Progress: FC<ExportProgress> = ({done, count}) => {
  const sheet = useSheet();
  const text = useText();
  const percent = count && Math.round((100 * done) / count);
  const underWay = done < count ? messages.progress : messages.packing;
  const label = text(count ? underWay : messages.preparing, {done, count});
  return (
    <Column
      padded
      gap={8}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}>
      <Text>{label}</Text>
      <View style={sheet.groove}>
        <View style={[sheet.bar, {width: `${percent}%`}]} />
      </View>
    </Column>
  );
};
