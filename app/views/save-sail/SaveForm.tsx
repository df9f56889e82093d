import {MAX_TITLE_LENGTH} from '@sailtrack/core/limits';
import {withEventStart} from '@sailtrack/core/race';
import {sliceTrack} from '@sailtrack/core/track';
import {type FC, useState} from 'react';
import {BoatField} from '../../components/boats/BoatField';
import {EventField} from '../../components/race/EventField';
import {useMyEvents} from '../../components/race/useMyEvents';
import {SharingOffers, useSharing} from '../../components/sharing';
import {VisibilityField} from '../../components/sharing/VisibilityField';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {sailNumberOf} from '../../services/boats';
import {defaultTitle} from '../../services/import';
import {selectAccount} from '../../store/session';
import {selectLastVisibility} from '../../store/settings';
import {useStoreState} from '../../store/store';
import {Form} from '../../ui/forms/Form';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {requiredText, yup} from '../../ui/forms/validation';
import {messages} from './messages';
import {OtherEndings} from './OtherEndings';
import {Preview} from './Preview';
import {saveDraft, type SaveValues} from './saveDraft';
import type {Draft} from './useDraft';

interface SaveFormProps {
  draft: Draft;
}

const schema = yup.object({
  title: requiredText(MAX_TITLE_LENGTH),
});

export const SaveForm: FC<SaveFormProps> = ({draft}) => {
  const text = useText();
  const {replace} = useNavigation();
  const visibility = useStoreState(state =>
    selectAccount(state).userId ? selectLastVisibility(state) : 'private',
  );
  const sharing = useSharing('save');
  const {track, roadTrim, boatId, eventId} = draft;
  const events = useMyEvents(track[0].t[0]);
  const [initialValues] = useState<SaveValues>(() => ({
    title: defaultTitle(roadTrim ? sliceTrack(track, roadTrim) : track),
    visibility,
    boatId,
    sailNumber: sailNumberOf(boatId),
    eventId,
    trim: roadTrim,
  }));

  const save = async (values: SaveValues) => {
    const event = events.find(({id}) => id === values.eventId);
    const starts = withEventStart(draft.starts, event, track);
    const {id} = await sharing.save({...values, id: draft.id, track}, trim =>
      saveDraft({...draft, starts}, {...values, trim}),
    );
    await replace('SailDetail', {sailId: id});
  };

  return (
    <Form initialValues={initialValues} schema={schema} onSubmit={save}>
      {({values}) => (
        <>
          <Preview draft={draft} />
          <Section>
            <TextField
              name="title"
              label={text(messages.title)}
              required
              selectTextOnFocus
            />
            <VisibilityField />
            <SharingOffers
              sharing={sharing}
              sail={{...values, id: draft.id, track}}
            />
            <BoatField />
            <EventField events={events} />
          </Section>
          <OtherEndings />
        </>
      )}
    </Form>
  );
};
