import type {FC} from 'react';
import {isGone} from '../../client';
import {progressText} from '../../components/boats/progressText';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {
  checklistSubject,
  selectMyBoat,
  useChecklist,
} from '../../services/boats';
import {useStoreState} from '../../store/store';
import {Column, Row} from '../../ui/Layout';
import {List} from '../../ui/lists/List';
import {Empty} from '../../ui/states/Empty';
import {Text} from '../../ui/Text';
import {ItemRow} from './ItemRow';
import {messages} from './messages';
import {NewItem} from './NewItem';

interface ChecklistProps {
  boatId: string;
}

export const Checklist: FC<ChecklistProps> = ({boatId}) => {
  const text = useText();
  const boat = useStoreState(state => selectMyBoat(state, boatId));
  const {data: items, error, refetch} = useChecklist(boatId);
  useTopBar(text(messages.title));

  if (error && isGone(error)) {
    return <Empty icon="lock-outline" text={text(messages.refused)} />;
  }
  return (
    <>
      <List
        items={items}
        error={items ? undefined : error}
        onRefresh={refetch}
        renderItem={({item}) => <ItemRow boatId={boatId} item={item} />}
        ListHeaderComponent={
          <Row padded>
            <Column grow gap={0}>
              <Text variant="heading">{boat?.name}</Text>
              <Text variant="caption">{progressText(text, items)}</Text>
            </Column>
            <SyncBadge subject={checklistSubject(boatId)} />
          </Row>
        }
        empty={{icon: 'format-list-checks', text: text(messages.empty)}}
      />
      {(boat || items) && <NewItem boatId={boatId} />}
    </>
  );
};
