import isEqual from 'lodash/isEqual';
import {type FC, useState} from 'react';
import {LoadedSail} from '../../components/sails/LoadedSail';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {editSail, editsOf, useSail} from '../../services/library';
import {Form} from '../../ui/forms/Form';
import {Empty} from '../../ui/states/Empty';
import {type Corrections, correctionsOf} from './drafts';
import {messages} from './messages';
import {RaceList, type RaceListProps} from './RaceList';

interface EditRacesProps {
  sailId: string;
  /** Opens on the gun, rounding or finish nearest to this moment. */
  atMs?: number;
}

const RacesForm: FC<RaceListProps & EditRacesProps> = props => {
  const {close} = useNavigation();
  const [opened] = useState(() =>
    correctionsOf(props.analysed.races, props.edits),
  );
  const save = async ({starts, markedRaces}: Corrections) => {
    // What was left alone may have been changed on another phone meanwhile.
    await editSail(props.sailId, {
      ...(!isEqual(starts, opened.starts) && {starts}),
      ...(!isEqual(markedRaces, opened.markedRaces) && {markedRaces}),
    });
    await close();
  };
  return (
    <Form fixed initialValues={opened} onSubmit={save}>
      <RaceList {...props} />
    </Form>
  );
};

/** Corrects the races that were found in one of my sails. */
export const EditRaces: FC<EditRacesProps> = ({sailId, atMs}) => {
  const text = useText();
  const {open} = useNavigation();
  const state = useSail(sailId);
  const {entry} = state;
  useTopBar(text(messages.title));

  return (
    <LoadedSail state={state}>
      {({track, analysed}) =>
        entry &&
        (analysed.wind ? (
          <RacesForm
            {...{sailId, atMs, track, analysed}}
            edits={editsOf(entry)}
          />
        ) : (
          <Empty
            icon="weather-windy"
            text={text(messages.needsWind)}
            action={{
              label: text(messages.setWind),
              onPress: () => open('EditSail', {sailId, windOnly: true}),
            }}
          />
        ))
      }
    </LoadedSail>
  );
};
