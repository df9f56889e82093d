import type {FC} from 'react';
import {View} from 'react-native';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {addSampleSail} from '../../services/import';
import {refreshSails, useMySails} from '../../services/library';
import {GUTTER, themedSheet} from '../../theme';
import {List} from '../../ui/lists/List';
import {ListRow} from '../../ui/lists/ListRow';
import {Text} from '../../ui/Text';
import {showError} from '../../ui/Toast';
import {messages as otherBoatsMessages} from '../other-boats/messages';
import {messages} from './messages';
import {MySailTile} from './MySailTile';
import {RecordPanel} from './RecordPanel';

interface MySailsProps {
  onImport: () => void;
}

const useSheet = themedSheet(({colors}) => ({
  heading: {paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 10},
  gap: {height: 8, backgroundColor: colors.surface},
}));

const Gap: FC = () => <View style={useSheet().gap} />;

export const MySails: FC<MySailsProps> = ({onImport}) => {
  const sheet = useSheet();
  const text = useText();
  const {open} = useNavigation();
  const {sails, loading} = useMySails();

  const trySample = () =>
    addSampleSail().then(({id}) => open('SailDetail', {sailId: id}), showError);

  return (
    <List
      items={loading ? undefined : sails}
      keyExtractor={sail => sail.id}
      renderItem={({item}) => <MySailTile sail={item} />}
      initialNumToRender={4}
      windowSize={7}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <>
          <RecordPanel />
          <ListRow
            icon="compare-horizontal"
            title={text(otherBoatsMessages.title)}
            subtitle={text(otherBoatsMessages.hint)}
            onPress={() => open('OtherBoats')}
          />
          {sails.length > 0 && (
            <Text variant="heading" style={sheet.heading}>
              {text(messages.mySails)}
            </Text>
          )}
        </>
      }
      empty={{
        icon: 'sail-boat',
        text: text(messages.empty),
        action: {label: text(messages.import), onPress: onImport},
        otherAction: {label: text(messages.trySample), onPress: trySample},
      }}
      onRefresh={() => refreshSails().catch(showError)}
    />
  );
};
