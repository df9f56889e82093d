import type {CrewMember} from '@sailtrack/core/api/boats';
import type {FC} from 'react';
import {SailorRow} from '../../components/sailors/SailorRow';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useChangeCrewMutation, useCrewQuery} from '../../store/boatsApi';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Section} from '../../ui/forms/Section';
import {IconButton} from '../../ui/IconButton';
import {Column} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {Loaded} from '../../ui/states/Loaded';
import {Text} from '../../ui/Text';
import {messages} from './messages';

interface CrewProps {
  boatId: string;
  /** By the owner. Each change takes effect at once. */
  editable?: boolean;
}

export const Crew: FC<CrewProps> = ({boatId, editable}) => {
  const text = useText();
  const {open} = useNavigation();
  const {askBefore} = useDialogs();
  const crew = useCrewQuery(boatId);
  const [changeCrew] = useChangeCrewMutation();

  const remove = ({id: userId, displayName: name}: CrewMember) =>
    askBefore(() => changeCrew({boatId, userId, aboard: false}).unwrap(), {
      title: text(messages['crew.remove.title'], {name}),
      message: text(messages['crew.remove.message']),
      confirmLabel: text(messages['crew.remove.confirm']),
      danger: true,
    });

  const row = (member: CrewMember) => (
    <SailorRow key={member.id} sailor={member}>
      {editable && (
        <IconButton
          icon="account-remove-outline"
          label={text(messages['crew.remove'], {name: member.displayName})}
          onPress={() => remove(member)}
        />
      )}
    </SailorRow>
  );

  return (
    <Section flush title={text(messages.crew)}>
      <Loaded query={crew}>{({items}) => items.map(row)}</Loaded>
      {editable && (
        <ListRow
          icon="account-plus-outline"
          title={text(messages['crew.add'])}
          onPress={() => open('AddCrew', {boatId})}
        />
      )}
      <Column padded>
        <Text variant="caption">{text(messages['crew.hint'])}</Text>
      </Column>
    </Section>
  );
};
