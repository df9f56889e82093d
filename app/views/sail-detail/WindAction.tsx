import {type AnalysedSail, analyseSail} from '@sailtrack/core/analysis';
import type {Debrief} from '@sailtrack/core/debrief';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {editSail} from '../../services/library';
import {Button} from '../../ui/Button';
import {showError} from '../../ui/Toast';
import {messages} from './messages';

interface WindActionProps {
  sailId: string;
  whole: AnalysedSail;
  debrief: Debrief;
}

const sheet = StyleSheet.create({
  link: {alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -8},
});

/** The owner's way to give the wind, or to put it right. */
export const WindAction: FC<WindActionProps> = ({sailId, whole, debrief}) => {
  const text = useText();
  const {open} = useNavigation();
  const edit = () => open('EditSail', {sailId, windOnly: true});

  const correct = () => {
    const {track, motoring} = whole;
    const answered =
      whole.wind?.source === 'track' &&
      analyseSail(track, {motoring})!.candidates.length > 0;
    // Taking the answer back puts the question again.
    return answered
      ? editSail(sailId, {windAnswerDeg: null}).catch(showError)
      : edit();
  };

  if (whole.wind) {
    return (
      <Button
        variant="plain"
        label={text(messages['wind.correct'])}
        onPress={correct}
        style={sheet.link}
      />
    );
  }
  return (
    debrief.sailing.some(({id}) => id === 'noBeat') && (
      <Button
        icon="weather-windy"
        label={text(messages['wind.enter'])}
        onPress={edit}
      />
    )
  );
};
