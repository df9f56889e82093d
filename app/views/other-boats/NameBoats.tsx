import {MAX_NAME_LENGTH} from '@sailtrack/core/limits';
import {type FC, useEffect} from 'react';
import {joinFacts, useFormat} from '../../locale/format';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {claimOtherBoat} from '../../services/import';
import {renameOtherBoat} from '../../services/library';
import {type OtherBoat, otherBoatRecords} from '../../store/otherBoats';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {useMenu} from '../../ui/dialogs/useMenu';
import {Form} from '../../ui/forms/Form';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {requiredText, yup} from '../../ui/forms/validation';
import {IconButton} from '../../ui/IconButton';
import {Column, Row} from '../../ui/Layout';
import {showError, showToast} from '../../ui/Toast';
import {messages} from './messages';
import {useDeleteBoats} from './useDeleteBoats';

interface NameBoatsProps {
  /** Those that are not imported boats are passed over. */
  sailIds: string[];
}

export const NameBoats: FC<NameBoatsProps> = ({sailIds}) => {
  const text = useText();
  const format = useFormat();
  const {close} = useNavigation();
  const showMenu = useMenu();
  const deleteBoats = useDeleteBoats();
  const byId = useStoreState(otherBoatRecords.selectById);
  const boats = sailIds.flatMap(id => byId[id] ?? []);
  const isEmpty = boats.length === 0;
  useTopBar(text(messages.edit));
  useEffect(() => void (isEmpty && close()), [isEmpty, close]);

  const forEachBoat = <Value,>(valueOf: (boat: OtherBoat) => Value) =>
    Object.fromEntries(boats.map(boat => [boat.id, valueOf(boat)]));

  const save = async (names: Record<string, string>) => {
    for (const boat of boats) {
      const name = names[boat.id].trim();
      await (name !== boat.name && renameOtherBoat(boat, name));
    }
    await close();
  };

  const offerMore = (boat: OtherBoat) =>
    showMenu(boat.name, [
      {
        icon: 'account-outline',
        label: text(messages.claim),
        onPress: () =>
          claimOtherBoat(boat).then(
            () => showToast(text(messages.claimed)),
            showError,
          ),
      },
      {
        icon: 'delete-outline',
        label: text(common.delete),
        danger: true,
        onPress: () => deleteBoats([boat]),
      },
    ]);

  return (
    <Form
      initialValues={forEachBoat(({name}) => name)}
      schema={yup.object(forEachBoat(() => requiredText(MAX_NAME_LENGTH)))}
      onSubmit={save}>
      <Section>
        {boats.map((boat, index) => (
          <Row key={boat.id} gap={4}>
            <Column grow>
              <TextField
                name={boat.id}
                required
                selectTextOnFocus
                autoCapitalize="words"
                label={text(messages.name, {number: index + 1})}
                hint={joinFacts(
                  format.startOf(boat),
                  format.distance(boat.distanceNm),
                )}
              />
            </Column>
            <IconButton
              icon="dots-vertical"
              label={text(messages.menu, {name: boat.name})}
              onPress={() => offerMore(boat)}
            />
          </Row>
        ))}
        <Button
          variant="plainDanger"
          label={text(messages.deleteAll)}
          onPress={() => deleteBoats(boats)}
        />
      </Section>
    </Form>
  );
};
