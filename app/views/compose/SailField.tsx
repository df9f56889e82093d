import type {Visibility} from '@sailtrack/core/limits';
import {narrowerOf} from '@sailtrack/core/privacy';
import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useMySails} from '../../services/library';
import {postTypeOf} from '../../services/social';
import {Picker} from '../../ui/forms/Picker';
import {messages} from './messages';
import type {ComposeValues} from './values';

/** An older sail is posted from its own screen. */
const LATEST_SAILS = 50;

interface SailFieldProps {
  /** Who saw the post before this edit. */
  former: Visibility;
}

export const SailField: FC<SailFieldProps> = ({former}) => {
  const text = useText();
  const format = useFormat();
  const {values, setValues} = useFormikContext<ComposeValues>();
  const sails = useMySails().sails.filter(
    ({id, sample}, i) => !sample && (i < LATEST_SAILS || id === values.sailId),
  );

  const attach = (sailId: string | null) => {
    const sail = sails.find(({id}) => id === sailId);
    const type =
      sail && values.type === 'photo' && values.photoUrls.length === 0
        ? postTypeOf(sail)
        : values.type;
    // A choice to share one private sail must not carry over to another.
    const visibility = narrowerOf(former, sail?.visibility);
    return setValues({...values, sailId, type, visibility});
  };

  return (
    sails.length > 0 && (
      <Picker
        label={text(messages.sail)}
        value={values.sailId}
        onChange={attach}
        choices={[
          {value: null, label: text(messages['sail.none'])},
          ...sails.map(sail => ({
            value: sail.id,
            label: sail.title,
            hint: `${format.startOf(sail)} · ${format.distance(sail.distanceNm)}`,
          })),
        ]}
      />
    )
  );
};
