import {statedWindDeg} from '@sailtrack/core/debrief';
import {type FC, type ReactNode, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChartMap} from '../../components/map';
import {ChartLegend} from '../../components/sails/Legend';
import {speedRangeOf} from '../../components/sails/trackLines';
import {WindPlate} from '../../components/wind/WindPlate';
import {useText} from '../../locale/text';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {IconButton} from '../../ui/IconButton';
import {BoatAtPlayhead} from './BoatAtPlayhead';
import {ChartKey, type Colouring} from './ChartKey';
import {messages} from './messages';
import {type SailScene, useSailDrawing} from './useSailDrawing';
import type {OpenQuestion} from './useWindQuestion';
import {WindChoices} from './WindChoices';

interface SailChartProps extends SailScene {
  question: OpenQuestion | null;
  /** The time axis has comments on it. */
  commented: boolean;
  onShowAll: () => void;
  /** Above the chart's own buttons. */
  button: ReactNode;
}

const EDGE = 8;
/** The wind and the buttons stand at the sides, so a track has all the height. */
const BETWEEN_CORNERS = {top: 0, left: 40, right: 36};

const sheet = StyleSheet.create({
  chart: {flex: 1},
  wind: {position: 'absolute', top: EDGE, left: EDGE},
  buttons: {
    position: 'absolute',
    top: EDGE,
    right: EDGE,
    bottom: EDGE,
    flexWrap: 'wrap-reverse',
    gap: 6,
    pointerEvents: 'box-none',
  },
});

export const SailChart: FC<SailChartProps> = ({
  question,
  commented,
  onShowAll,
  button,
  ...scene
}) => {
  const text = useText();
  const {ask} = useDialogs();
  const {whole, part, study, hidden, playhead, focus} = scene;
  const {wind} = study.analysed;
  const [wantsWindUp, setWantsWindUp] = useState<boolean | null>(null);
  const [colouring, setColouring] = useState<Colouring>('side');
  const windUp = wind !== null && (wantsWindUp ?? part.race !== undefined);
  const bySide = wind !== null && colouring === 'side';

  const speeds = useMemo(() => speedRangeOf(study.series), [study]);
  const drawing = useSailDrawing(
    scene,
    bySide ? null : speeds,
    windUp ? statedWindDeg(wind) : 0,
  );

  const showKey = async () =>
    setColouring(
      await ask<Colouring>(answer => (
        <ChartKey
          sail={whole}
          speeds={speeds}
          partlyHidden={hidden.length > 0}
          commented={commented}
          colouring={colouring}
          onDone={answer}
        />
      )),
    );

  return (
    <View style={sheet.chart}>
      <ChartMap
        name={text(messages.chart)}
        quietNotice
        fitInsets={BETWEEN_CORNERS}
        overlay={<BoatAtPlayhead track={whole.track} playhead={playhead} />}
        {...drawing}
      />
      {question && <WindChoices question={question} top={EDGE} />}
      <View style={sheet.wind}>
        {wind && (
          <WindPlate wind={wind} windUp={windUp} onChange={setWantsWindUp} />
        )}
      </View>
      <ChartLegend speeds={bySide ? null : speeds} />
      <View style={sheet.buttons}>
        {button}
        <IconButton
          floating
          icon="map-legend"
          label={text(messages.key)}
          onPress={showKey}
        />
        {focus && (
          <IconButton
            floating
            icon="fit-to-screen-outline"
            label={text(messages.showAll)}
            onPress={onShowAll}
          />
        )}
      </View>
    </View>
  );
};
