import type {FC} from 'react';
import {messages as fleetMessages} from '../../components/fleet/messages';
import {useEntries} from '../../components/fleet/useEntries';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {otherBoatRecords} from '../../store/otherBoats';
import {useStoreState} from '../../store/store';
import {useRecheck} from '../../store/useRecheck';
import {messages as otherBoatsMessages} from '../other-boats/messages';
import {Comparing} from './Comparing';

interface CompareProps {
  /** Of my sails, others' sails and imported boats, in any order. A link joins them with commas. */
  sailIds: string[] | string;
}

export const Compare: FC<CompareProps> = props => {
  const text = useText();
  const {open} = useNavigation();
  const sailIds = [...new Set(String(props.sailIds).split(','))];
  const loading = useEntries(sailIds);
  const hasImported = useStoreState(state =>
    sailIds.some(id => id in otherBoatRecords.selectById(state)),
  );
  useRecheck(loading.reload);
  useTopBar(
    text(fleetMessages.compare),
    hasImported
      ? [
          {
            icon: 'pencil-outline',
            label: text(otherBoatsMessages.edit),
            onPress: () => open('NameBoats', {sailIds}),
          },
        ]
      : [],
  );
  return <Comparing {...loading} />;
};
