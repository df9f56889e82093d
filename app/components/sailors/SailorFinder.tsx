import type {ListedSailor} from '@sailtrack/core/api/social';
import {type FC, type ReactNode, useState} from 'react';
import {useText} from '../../locale/text';
import {selectShownSailors} from '../../services/social';
import {useSailorSearchInfiniteQuery} from '../../store/socialApi';
import {useStoreState} from '../../store/store';
import {usePages} from '../../store/usePages';
import {SearchBox} from '../../ui/forms/SearchBox';
import {List} from '../../ui/lists/List';
import {useSettled} from '../../ui/useSettled';
import {messages} from './messages';
import {SailorRow} from './SailorRow';

interface SailorFinderProps {
  /** The control beside each sailor. */
  children: (sailor: ListedSailor) => ReactNode;
}

/** A search box over the sailors that it finds. */
export const SailorFinder: FC<SailorFinderProps> = ({children}) => {
  const text = useText();
  const [typed, setTyped] = useState('');
  const name = useSettled(typed.trim());
  const {list} = usePages(useSailorSearchInfiniteQuery(name));
  const found = useStoreState(state =>
    selectShownSailors(state, list.items, 'other'),
  );
  return (
    <>
      <SearchBox
        autoFocus
        label={text(messages['search.name'])}
        value={typed}
        onChangeText={setTyped}
      />
      <List
        {...list}
        // What an earlier search found must not pass for the answer to one that failed.
        items={list.error ? undefined : found}
        renderItem={({item}) => (
          <SailorRow sailor={item}>{children(item)}</SailorRow>
        )}
        empty={{
          icon: 'account-search-outline',
          text: text(
            name ? messages['search.noMatch'] : messages['search.alone'],
            {name},
          ),
        }}
      />
    </>
  );
};
