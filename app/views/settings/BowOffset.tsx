import {MAX_BOW_OFFSET_M} from '@sailtrack/core/limits';
import {type FC, useState} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Field} from '../../ui/forms/Field';
import {TextBox} from '../../ui/forms/TextBox';
import {decimal} from '../../ui/forms/validation';
import {messages} from './messages';
import {usePreferences} from './usePreferences';

const offsetSchema = decimal().required().min(0).max(MAX_BOW_OFFSET_M);

export const BowOffset: FC = () => {
  const text = useText();
  const format = useFormat();
  const [{bowOffsetM}, change] = usePreferences();
  const [draft, setDraft] = useState<{typed: string; beforeM: number} | null>(
    null,
  );
  const valid = !draft || offsetSchema.isValidSync(draft.typed);
  const range = text(messages['bowOffset.hint'], {max: MAX_BOW_OFFSET_M});

  // Saved as it is typed, but the 4 on the way to a refused 45 must not stay.
  const edit = (typed: string) => {
    const beforeM = draft?.beforeM ?? bowOffsetM;
    setDraft({typed, beforeM});
    change({
      bowOffsetM: offsetSchema.isValidSync(typed)
        ? offsetSchema.cast(typed)
        : beforeM,
    });
  };

  return (
    <Field
      label={text(messages.bowOffset)}
      hint={range}
      error={valid ? undefined : range}>
      <TextBox
        label={text(messages.bowOffset)}
        inputMode="decimal"
        value={
          draft?.typed ??
          format.number(bowOffsetM, Number.isInteger(bowOffsetM) ? 0 : 1)
        }
        invalid={!valid}
        onChangeText={edit}
        onBlur={() => valid && setDraft(null)}
      />
    </Field>
  );
};
