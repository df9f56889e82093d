import type {FC} from 'react';
import {useText} from '../../locale/text';
import {GUTTER, themedSheet} from '../../theme';
import {Button} from '../../ui/Button';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import {useWindName} from './useWindName';
import type {OpenQuestion} from './useWindQuestion';

interface WindQuestionProps {
  question: OpenQuestion;
}

const useSheet = themedSheet(({colors}) => ({
  band: {
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    backgroundColor: colors.accentSoft,
  },
  choice: {flex: 1, backgroundColor: colors.background},
  link: {alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -8},
}));

/** Stands right under the chart, whose two arrows give the same answers. */
export const WindQuestion: FC<WindQuestionProps> = ({
  question: {choices, likelier, answer, enter},
}) => {
  const sheet = useSheet();
  const text = useText();
  const nameOf = useWindName();
  return (
    <Column gap={8} style={sheet.band}>
      <Text variant="strong">{text(messages.question)}</Text>
      <Row gap={8}>
        {choices.map(choice => (
          <Button
            key={choice.answerDeg}
            compact
            variant="secondary"
            label={nameOf(choice)}
            onPress={() => answer(choice)}
            style={sheet.choice}
          />
        ))}
      </Row>
      {likelier && (
        <Text variant="caption" color="text">
          {text(messages['question.likelier'], {point: nameOf(likelier)})}
        </Text>
      )}
      {enter ? (
        <Button
          variant="plain"
          label={text(messages['question.neither'])}
          onPress={enter}
          style={sheet.link}
        />
      ) : (
        <Text variant="caption" color="text">
          {text(messages['question.unsaved'])}
        </Text>
      )}
    </Column>
  );
};

/** Reminds a viewer that all below rests on their own choice. */
export const PickedWind: FC<{askAgain: () => void}> = ({askAgain}) => {
  const sheet = useSheet();
  const text = useText();
  return (
    <Column gap={8} style={sheet.band}>
      <Text>{text(messages['question.picked'])}</Text>
      <Button
        variant="plain"
        label={text(messages['question.again'])}
        onPress={askAgain}
        style={sheet.link}
      />
    </Column>
  );
};
