import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {GUTTER, themedSheet, TOUCH_TARGET} from '../../theme';
import {Icon} from '../../ui/icons/Icon';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';

interface SailedWithProps {
  sailIds: string[];
  /** Of the other boats. */
  names: string[];
}

const useSheet = themedSheet(({colors}) => ({
  band: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
    backgroundColor: colors.accentSoft,
  },
}));

/** Says who sailed here too, and opens the comparison. */
export const SailedWith: FC<SailedWithProps> = ({sailIds, names}) => {
  const text = useText();
  const {open} = useNavigation();
  const [first, second, ...more] = names;
  const message = more.length > 0 ? 'more' : names.length > 1 ? 'two' : 'one';
  return (
    <Touchable
      onPress={() => open('Compare', {sailIds})}
      style={useSheet().band}>
      <Icon name="compare-horizontal" color="accent" />
      <Text variant="strong" color="accent" grow>
        {text(messages[message], {first, second, count: more.length})}
      </Text>
      <Icon name="chevron-right" color="accent" />
    </Touchable>
  );
};
