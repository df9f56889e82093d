import type {AnalysedSail} from '@sailtrack/core/analysis';
import type {Stretch} from '@sailtrack/core/track';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Layout';
import {messages} from './messages';

interface StretchChooserProps {
  whole: AnalysedSail;
  stretch?: Stretch;
  onChange: (stretch?: Stretch) => void;
}

const sheet = StyleSheet.create({
  row: {flexShrink: 1, marginVertical: -12, marginRight: -10},
  button: {flexShrink: 1},
});

/** Narrows the figures to any stretch, picked on the chart. */
export const StretchChooser: FC<StretchChooserProps> = ({
  whole,
  stretch,
  onChange,
}) => {
  const text = useText();
  const time = useFormat().timeIn(whole);
  const {open} = useNavigation();
  const pick = () =>
    open('PickStretch', {
      title: text(messages.stretch),
      analysed: whole,
      initial: stretch ?? null,
      onPick: onChange,
    });

  return (
    <Row gap={0} style={sheet.row}>
      <Button
        compact
        variant="plain"
        icon="arrow-expand-horizontal"
        label={
          stretch
            ? text(messages['stretch.chosen'], {
                from: time(stretch.from),
                to: time(stretch.to),
              })
            : text(messages['stretch.choose'])
        }
        onPress={pick}
        style={sheet.button}
      />
      {stretch && (
        <IconButton
          icon="close"
          label={text(messages['stretch.whole'])}
          onPress={() => onChange()}
        />
      )}
    </Row>
  );
};
