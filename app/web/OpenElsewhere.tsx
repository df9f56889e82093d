import type {FC} from 'react';
import {View} from 'react-native';
import {useText} from '../locale/text';
import {messages} from '../navigation/messages';
import {themedSheet} from '../theme';
import {Empty} from '../ui/states/Empty';
import {takeOver} from './oneTab';

const useSheet = themedSheet(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.background},
}));

export const OpenElsewhere: FC = () => {
  const text = useText();
  return (
    <View role="main" style={useSheet().page}>
      <Empty
        icon="tab"
        text={text(messages.openElsewhere)}
        action={{label: text(messages.useHere), onPress: takeOver}}
      />
    </View>
  );
};
