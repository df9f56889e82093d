import type {Track} from '@sailtrack/core/track';
import type {FC} from 'react';
import {BoatField} from '../../components/boats/BoatField';
import {Form} from '../../components/forms/Form';
import {Section} from '../../components/forms/Section';
import {TextField} from '../../components/forms/TextField';
import {VisibilityField} from '../../components/VisibilityField';
import {useText} from '../../helpers/locale';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {editSail, useSail} from '../../services/library';
import {LoadedSail} from '../sail-detail/LoadedSail';
import {SharingOffers, useSharing} from '../sharing';
import {EditFields} from './EditFields';
import {EventChoice} from './EventChoice';
import {messages} from './messages';
import {editSchema, type EditValues, settingsOf, valuesOf} from './values';

interface EditSailProps {
  sailId: string;
  windOnly?: boolean;
}

export const EditSail: FC<EditSailProps> = ({sailId, windOnly}) => {
  const text = useText();
  const {close} = useNavigation();
  const state = useSail(sailId);
  const {entry} = state;
  const sharing = useSharing({former: entry});
  useTopBar(text(messages.title));

  const save = async (values: EditValues, track: Track) => {
    await sharing.save({...values, getTrack: () => track}, () =>
      editSail(sailId, settingsOf(values)),
    );
    await close();
  };

  return (
    <LoadedSail state={state}>
      {({track, report}) =>
        entry && (
          <Form
            initialValues={valuesOf(entry)}
            schema={editSchema}
            onSubmit={values => save(values, track)}>
            {!windOnly && (
              <Section>
                <TextField name="title" label={text(messages.name)} required />
                <VisibilityField />
                <SharingOffers sharing={sharing} />
                <BoatField />
                <EventChoice track={track} />
              </Section>
            )}
            <EditFields
              entry={entry}
              track={track}
              report={report}
              windOnly={windOnly}
            />
          </Form>
        )
      }
    </LoadedSail>
  );
};
