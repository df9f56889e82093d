import {MIN_LINE_LENGTH_M} from '@sailtrack/core/limits';
import type {Layout} from '@sailtrack/core/race';
import type {FormikHelpers} from 'formik';
import {type FC, useState} from 'react';
import {isComplete, layoutOf, partsOf} from '../../components/race/courseParts';
import {messages as raceMessages} from '../../components/race/messages';
import {useFormat} from '../../locale/format';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {Form} from '../../ui/forms/Form';
import {AddMarks} from './AddMarks';
import {CourseChart} from './CourseChart';
import {type Draft, firstDraft, placed} from './draft';
import {messages} from './messages';
import {PartList} from './PartList';

interface CourseEditorProps {
  layout: Layout;
  /** If it throws, the editor stays open and shows why. */
  onPick: (layout: Layout) => unknown;
}

export const CourseEditor: FC<CourseEditorProps> = ({layout, onPick}) => {
  const text = useText();
  const {metres} = useFormat();
  const {close} = useNavigation();
  const [initial] = useState(() => firstDraft(partsOf(layout)));
  useTopBar(text(raceMessages.course));

  const accept = async ({parts}: Draft, {setStatus}: FormikHelpers<Draft>) => {
    if (parts.every(isComplete)) {
      await onPick(layoutOf(parts));
      await close();
    } else {
      setStatus(text(messages.incomplete, {length: metres(MIN_LINE_LENGTH_M)}));
    }
  };

  return (
    <Form
      fixed
      initialValues={initial}
      submitLabel={text(common.ok)}
      onSubmit={accept}>
      {({values: draft, setValues}) => (
        <>
          <CourseChart
            draft={draft}
            onPlace={position => setValues(placed(draft, position))}
          />
          <PartList draft={draft} onChange={setValues} />
          <AddMarks draft={draft} onChange={setValues} />
        </>
      )}
    </Form>
  );
};
