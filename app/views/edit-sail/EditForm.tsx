import {shiftEdits, shiftTrack} from '@sailtrack/core/track';
import memoize from 'lodash/memoize';
import {type FC, useMemo, useState} from 'react';
import {BoatField} from '../../components/boats/BoatField';
import {
  SharingOffers,
  UncoveredEnds,
  useSharing,
} from '../../components/sharing';
import {VisibilityField} from '../../components/sharing/VisibilityField';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {editSail} from '../../services/library';
import {Form} from '../../ui/forms/Form';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {EditFields, type EditFieldsProps} from './EditFields';
import {EventChoice} from './EventChoice';
import {FollowStarts} from './FollowStarts';
import {messages} from './messages';
import {changesOf, editSchema, type EditValues, valuesOf} from './values';

export const EditForm: FC<EditFieldsProps> = props => {
  const {entry, track, windOnly} = props;
  const text = useText();
  const {unitsPerNm} = useFormat();
  const {close} = useNavigation();
  const [opened] = useState(entry);
  const {clockShiftMs = 0} = entry;
  const {starts} = shiftEdits(entry, (opened.clockShiftMs ?? 0) - clockShiftMs);
  const initialValues = valuesOf({...opened, starts}, unitsPerNm);
  const sharing = useSharing('edit');
  const trackOn = useMemo(
    () =>
      memoize((shiftMs: number) => shiftTrack(track, shiftMs - clockShiftMs)),
    [track, clockShiftMs],
  );

  const shared = (values: EditValues) => ({
    ...values,
    id: entry.id,
    track: trackOn(values.clockShiftMs),
    former: opened,
  });

  const save = async (values: EditValues) => {
    const edit = (trim: EditValues['trim']) =>
      editSail(
        entry.id,
        changesOf(initialValues, {...values, trim}, unitsPerNm),
      );
    // The wind's own form shows no offers, so it takes none up.
    await (windOnly ? edit(values.trim) : sharing.save(shared(values), edit));
    await close();
  };

  return (
    <Form
      initialValues={initialValues}
      schema={editSchema(unitsPerNm)}
      onSubmit={save}>
      {({values}) => (
        <>
          <FollowStarts saved={starts} />
          {!windOnly && (
            <Section>
              <TextField name="title" label={text(messages.name)} required />
              <VisibilityField />
              <SharingOffers sharing={sharing} sail={shared(values)} />
              <BoatField />
              <EventChoice track={trackOn(values.clockShiftMs)} />
            </Section>
          )}
          <EditFields
            {...props}
            track={trackOn(values.clockShiftMs)}
            underTrim={
              <UncoveredEnds
                sharing={sharing}
                sail={shared(values)}
                formerTrim={
                  shiftEdits(
                    initialValues,
                    values.clockShiftMs - initialValues.clockShiftMs,
                  ).trim
                }
              />
            }
          />
        </>
      )}
    </Form>
  );
};
