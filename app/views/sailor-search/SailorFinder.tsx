import type {ListedSailor} from '@sailtrack/core/api/social';
import {MAX_NAME_LENGTH} from '@sailtrack/core/limits';
import {type FC, type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {TextBox} from '../../components/forms/TextBox';
import {List} from '../../components/List';
import {useText} from '../../helpers/locale';
import {GUTTER} from '../../helpers/theme';
import {usePages} from '../../helpers/usePages';
import {useSettled} from '../../helpers/useSettled';
import {selectRelations} from '../../services/social';
import {useSailorSearchInfiniteQuery} from '../../store/socialApi';
import {useStoreState} from '../../store/store';
import {messages} from './messages';

interface SailorFinderProps {
  renderSailor: (sailor: ListedSailor) => ReactElement;
}

const sheet = StyleSheet.create({
  box: {marginHorizontal: GUTTER, marginVertical: 8},
});

/** A search box over the sailors that it finds. */
export const SailorFinder: FC<SailorFinderProps> = ({renderSailor}) => {
  const text = useText();
  const {justBlocked} = useStoreState(selectRelations);
  const [typed, setTyped] = useState('');
  const name = useSettled(typed.trim());
  const {list} = usePages(useSailorSearchInfiniteQuery(name));
  return (
    <>
      <TextBox
        autoFocus
        autoCorrect={false}
        inputMode="search"
        maxLength={MAX_NAME_LENGTH}
        label={text(messages.name)}
        placeholder={text(messages.name)}
        value={typed}
        onChangeText={setTyped}
        style={sheet.box}
      />
      <List
        {...list}
        // What an earlier search found must not pass for the answer to one that failed.
        items={
          list.error
            ? undefined
            : list.items?.filter(({id}) => !justBlocked(id))
        }
        renderItem={({item}) => renderSailor(item)}
        empty={{
          icon: 'account-search-outline',
          text: text(name ? messages.noMatch : messages.alone, {name}),
        }}
      />
    </>
  );
};
