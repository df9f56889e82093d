import {analyseSail, NO_EDITS} from '@sailtrack/core/analysis';
import {summariseSail} from '@sailtrack/core/summary';
import {useFormikContext} from 'formik';
import {type FC, useMemo} from 'react';
import {SailTile} from '../../components/sails/SailTile';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Notice} from '../../ui/Notice';
import {messages} from './messages';
import type {SaveValues} from './saveDraft';
import type {Draft} from './useDraft';

interface PreviewProps {
  draft: Draft;
}

/** The sail as it will be saved, and the journey by road that is left out of it. */
export const Preview: FC<PreviewProps> = ({draft: {track, roadTrim}}) => {
  const text = useText();
  const format = useFormat();
  const {values, setFieldValue} = useFormikContext<SaveValues>();
  const {title, trim} = values;
  const summary = useMemo(() => {
    const edits = {...NO_EDITS, trim};
    const analysed = analyseSail(track, edits);
    return analysed && summariseSail(analysed);
  }, [track, trim]);

  return (
    <>
      {summary && <SailTile sail={{...summary, title}} />}
      {trim && (
        <Notice
          icon="car-outline"
          text={text(messages.trimmed, {
            from: format.time(trim.from),
            to: format.time(trim.to),
          })}
          action={{
            label: text(messages.undo),
            onPress: () => setFieldValue('trim', null),
          }}
        />
      )}
      {roadTrim && !trim && (
        <Notice
          tone="warning"
          text={text(messages.untrimmed)}
          action={{
            label: text(messages.trim),
            onPress: () => setFieldValue('trim', roadTrim),
          }}
        />
      )}
    </>
  );
};
