import type {Boat} from '@sailtrack/core/api/boats';
import {type FC, Fragment} from 'react';
import {BoatRow} from '../../components/boats/BoatRow';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {boatSubject, type useMyBoats} from '../../services/boats';
import {GUTTER} from '../../theme';
import {Section} from '../../ui/forms/Section';
import {IconButton} from '../../ui/IconButton';
import {Column} from '../../ui/Layout';
import {Empty} from '../../ui/states/Empty';
import {Loaded} from '../../ui/states/Loaded';
import {messages as boatMessages} from '../boat/messages';
import {messages as checklistMessages} from '../checklist/messages';
import {messages as sailorMessages} from '../sailor/messages';
import {messages} from './messages';

interface MyBoatsProps {
  query: ReturnType<typeof useMyBoats>;
}

const INSET = {paddingHorizontal: GUTTER};
/** Lines the icon up with those of the rows. */
const OUTSET = {marginRight: -8};

export const MyBoats: FC<MyBoatsProps> = ({query}) => {
  const text = useText();
  const {open} = useNavigation();
  const register = {
    label: text(boatMessages.register),
    onPress: () => open('NewBoat'),
  };

  const row = (boat: Boat) => (
    <Fragment key={boat.id}>
      <BoatRow boat={boat} onPress={() => open('Boat', {boatId: boat.id})}>
        <IconButton
          icon="format-list-checks"
          label={text(checklistMessages.of, {name: boat.name})}
          onPress={() => open('Checklist', {boatId: boat.id})}
        />
      </BoatRow>
      <Column style={INSET}>
        <SyncBadge subject={boatSubject(boat.id)} />
      </Column>
    </Fragment>
  );

  return (
    <Section
      flush
      title={text(sailorMessages.boats)}
      aside={
        !!query.data?.length && (
          <IconButton icon="plus" {...register} style={OUTSET} />
        )
      }>
      <Loaded query={query}>
        {boats =>
          boats.length > 0 ? (
            boats.map(row)
          ) : (
            <Empty
              icon="sail-boat"
              text={text(messages.noBoats)}
              action={register}
            />
          )
        }
      </Loaded>
    </Section>
  );
};
