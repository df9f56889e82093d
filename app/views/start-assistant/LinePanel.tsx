import type {LatLon} from '@sailtrack/core/geo';
import {favouredEnd} from '@sailtrack/core/start';
import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {
  selectLineFrame,
  selectStartLine,
  selectStartSetup,
} from '../../store/start';
import {useStoreState} from '../../store/store';
import {Column} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {LineDrawing} from './LineDrawing';
import {messages} from './messages';

interface LinePanelProps {
  bow: LatLon | null;
  cogDeg: number | null;
}

/** The line and its favoured end, or what is still needed for them. */
export const LinePanel: FC<LinePanelProps> = ({bow, cogDeg}) => {
  const text = useText();
  const format = useFormat();
  const {pin, boat, windFromDeg} = useStoreState(selectStartSetup);
  const line = useStoreState(selectStartLine);
  const frame = useStoreState(selectLineFrame);

  if (!line || !frame) {
    const next = pin ? messages['needs.boat'] : messages['needs.pin'];
    return (
      <Text centered>{text(pin || boat ? next : messages.needsLine)}</Text>
    );
  }

  const bias = windFromDeg === null ? null : favouredEnd(line, windFromDeg);
  const verdict = bias?.end
    ? messages[`favoured.${bias.end}`]
    : messages.square;
  return (
    <Column gap={6}>
      <LineDrawing
        {...{frame, bow, cogDeg, windFromDeg}}
        favoured={bias?.end ?? null}
      />
      <Text centered variant={bias ? 'heading' : 'body'} role="status">
        {bias
          ? text(verdict, {advantage: format.metres(bias.advantageM)})
          : text(messages.needsWind)}
      </Text>
    </Column>
  );
};
