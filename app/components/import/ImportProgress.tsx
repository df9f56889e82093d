import type {FC} from 'react';
import {View} from 'react-native';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import type {ImportStage} from '../../services/import';
import {themedSheet} from '../../theme';
import {Notice} from '../../ui/Notice';
import {messages} from './messages';

export interface ImportProgressProps extends ImportStage {
  onCancel: () => void;
}

const useSheet = themedSheet(({colors}) => ({
  bar: {height: 3, backgroundColor: colors.accent},
}));

export const ImportProgress: FC<ImportProgressProps> = ({
  name,
  share,
  onCancel,
}) => {
  const text = useText();
  const sheet = useSheet();
  return (
    <View>
      <Notice
        icon="file-import-outline"
        text={text(messages[share < 1 ? 'reading' : 'analysing'], {
          name,
          share,
        })}
        action={{label: text(common.cancel), onPress: onCancel}}
      />
      <View style={[sheet.bar, {width: `${share * 100}%`}]} />
    </View>
  );
};
