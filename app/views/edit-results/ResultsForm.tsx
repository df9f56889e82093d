import {MAX_ELAPSED_S} from '@sailtrack/core/limits';
import {placeResults} from '@sailtrack/core/race';
import {type FC, useState} from 'react';
import {useFormat} from '../../locale/format';
import {translate, useText} from '../../locale/text';
import {parseElapsed} from '../../locale/typedTime';
import {useNavigation} from '../../navigation/useNavigation';
import {usePublishResultsMutation} from '../../store/eventsApi';
import {Form} from '../../ui/forms/Form';
import {yup} from '../../ui/forms/validation';
import {Notice} from '../../ui/Notice';
import {Empty} from '../../ui/states/Empty';
import {messages as eventMessages} from '../event/messages';
import {messages} from './messages';
import {ResultFields} from './ResultFields';
import {firstRows, type ResultRow, type ResultSources} from './rows';

interface ResultsFormProps {
  eventId: string;
  sources: ResultSources;
}

const elapsedRule = yup.string().test(
  'elapsed',
  () => translate(messages.notElapsed),
  (typed, {parent}) =>
    !!parent.code ||
    !typed?.trim() ||
    (parseElapsed(typed) ?? Infinity) <= MAX_ELAPSED_S,
);

const schema = yup.object({
  rows: yup.array(yup.object({elapsed: elapsedRule})),
});

export const ResultsForm: FC<ResultsFormProps> = ({eventId, sources}) => {
  const text = useText();
  const {clock} = useFormat();
  const {close, replace} = useNavigation();
  const [publish] = usePublishResultsMutation();
  const [initial] = useState(() => ({rows: firstRows(sources, clock)}));

  const save = async ({rows}: {rows: ResultRow[]}) => {
    const results = placeResults(rows).map(
      ({boatId, place, code, elapsed}) => ({
        boatId,
        place,
        code,
        elapsedS: code ? null : parseElapsed(elapsed),
      }),
    );
    await publish({eventId, results}).unwrap();
    await close();
  };

  if (initial.rows.length === 0) {
    const action = {
      label: text(eventMessages.registrations),
      onPress: () => replace('Registrations', {eventId}),
    };
    return (
      <Empty icon="podium" text={text(messages.noBoats)} action={action} />
    );
  }
  return (
    <Form
      initialValues={initial}
      schema={schema}
      submitLabel={text(messages.publish)}
      onSubmit={save}>
      {({values: {rows}, submitCount, isValid}) => (
        <>
          {sources.published.length === 0 && (
            <Notice text={text(messages.prefilled)} />
          )}
          {rows.map(({boatId}, index) => (
            <ResultFields key={boatId} index={index} />
          ))}
          {submitCount > 0 && !isValid && (
            <Notice tone="error" text={text(messages.checkTimes)} />
          )}
        </>
      )}
    </Form>
  );
};
