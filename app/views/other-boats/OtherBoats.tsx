import type {FC} from 'react';
import {ImportProgress} from '../../components/import/ImportProgress';
import {useImport} from '../../components/import/useImport';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {selectFleetDays} from '../../services/fleet';
import {sailRecords} from '../../store/sails';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {Column} from '../../ui/Layout';
import {List} from '../../ui/lists/List';
import {DayTile} from './DayTile';
import {messages} from './messages';

/** The boats that were imported as someone else's, a tile for each day. */
export const OtherBoats: FC = () => {
  const text = useText();
  const days = useStoreState(selectFleetDays);
  const isOpen = useStoreState(sailRecords.selectOpened);
  const {progress, importFiles} = useImport({toCompare: true});
  const pick = {label: text(messages.pick), onPress: importFiles};
  useTopBar(text(messages.title));

  return (
    <>
      {progress && <ImportProgress {...progress} />}
      <List
        items={isOpen ? days : undefined}
        keyExtractor={({boats}) => boats[0].id}
        renderItem={({item}) => <DayTile day={item} />}
        initialNumToRender={4}
        ListHeaderComponent={
          days.length > 0 ? (
            <Column padded>
              <Button icon="file-import-outline" {...pick} />
            </Column>
          ) : null
        }
        empty={{icon: 'sail-boat', text: text(messages.empty), action: pick}}
      />
    </>
  );
};
