import type {FC} from 'react';
import {View} from 'react-native';
import {Empty} from '../components/states/Empty';
import {useText} from '../helpers/locale';
import {themedSheet} from '../helpers/theme';
import {messages} from '../navigation/messages';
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
