import {useMemo} from 'react';
import {useText} from '../../locale/text';
import {entriesOf, useSources} from '../../services/fleet';
import {selectMe} from '../../services/session';
import {useStoreState} from '../../store/store';
import {messages} from './messages';

/** The boats that these sails are of, ready to compare. */
export const useEntries = (sailIds: string[] | undefined) => {
  const guestName = useText()(messages.myBoat);
  const myName =
    useStoreState(state => selectMe(state)?.displayName) ?? guestName;
  const {sources, ...loading} = useSources(sailIds);
  const entries = useMemo(
    () => sources && entriesOf(sources, myName),
    [sources, myName],
  );
  return {entries, ...loading};
};
