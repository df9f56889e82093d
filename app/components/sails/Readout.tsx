import type {FC} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {spansDays, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {GUTTER} from '../../theme';
import {type Playhead, useMomentEvery} from '../../ui/charts/playhead';
import {Figure} from '../../ui/Figure';
import {Row} from '../../ui/Layout';
import {messages} from './messages';
import type {Study} from './useStudy';

interface ReadoutProps {
  study: Study;
  playhead: Playhead;
  /** Off where the screen has a clock of its own. */
  showTime?: boolean;
}

const SIZE = 18;
const REDRAW_MS = 100;
/** In a narrower window the course is left to the boat on the chart. */
const FOUR_FIGURES_FROM = 350;

const sheet = StyleSheet.create({
  row: {paddingHorizontal: GUTTER},
  figure: {flex: 1},
  clock: {flex: 1.35},
});

/** The instruments, at the playhead. */
export const Readout: FC<ReadoutProps> = ({
  study: {analysed, instrumentsAt},
  playhead,
  showTime = true,
}) => {
  const text = useText();
  const format = useFormat();
  const t = useMomentEvery(playhead, REDRAW_MS);
  const {sogKn = null, vmgKn = null, cogDeg = null} = instrumentsAt(t) ?? {};
  const {width, fontScale} = useWindowDimensions();
  const roomy = width / fontScale >= FOUR_FIGURES_FROM;
  const look = {size: SIZE, style: sheet.figure};

  return (
    <Row gap={6} style={sheet.row}>
      {showTime && (
        <Figure
          {...look}
          style={sheet.clock}
          label={
            spansDays(analysed.startedAt, analysed.endedAt)
              ? format.day(t)
              : text(messages.clock)
          }
          value={format.timeWithSeconds(t)}
        />
      )}
      <Figure
        {...look}
        label={text(messages.sog)}
        value={format.speedValue(sogKn)}
        unit={format.speedUnit}
      />
      <Figure
        {...look}
        label={text(messages.vmg)}
        value={format.speedValue(vmgKn)}
        unit={format.speedUnit}
      />
      {(roomy || !showTime) && (
        <Figure
          {...look}
          label={text(messages.cog)}
          value={format.direction(cogDeg)}
        />
      )}
    </Row>
  );
};
