import type {AnalysedSail} from '@sailtrack/core/analysis';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Line} from 'react-native-svg';
import {Glyph} from '../../components/map';
import {SidesLegend, SpeedLegend} from '../../components/sails/Legend';
import {FINISH_ICON, GUN_ICON} from '../../components/sails/raceMarks';
import {messages as raceMessages} from '../../components/sails/races.messages';
import type {SpeedRange} from '../../components/sails/trackLines';
import {RACE_GLYPHS} from '../../components/sails/useRaceDrawing';
import {WindBadge} from '../../components/wind/WindBadge';
import type {Message} from '../../i18n/scopedMessages';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {GUTTER, useTheme} from '../../theme';
import {useChartColors} from '../../theme/chartColors';
import {Button} from '../../ui/Button';
import {MarkHead, type TimeMark} from '../../ui/charts/TimeMarks';
import {Segments} from '../../ui/choosers';
import {Dialog} from '../../ui/dialogs/Dialog';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import {eventGlyphs} from './useEventMarkers';
import {HIGHLIGHT_WIDTH} from './useSailDrawing';

export type Colouring = 'side' | 'speed';

interface ChartKeyProps {
  sail: AnalysedSail;
  speeds: SpeedRange;
  partlyHidden: boolean;
  commented: boolean;
  colouring: Colouring;
  onDone: (colouring: Colouring) => void;
}

/** On the chart, in words, and on a time axis. */
type Entry = [symbol: ReactNode, name: Message, head?: TimeMark['head']];

const sheet = StyleSheet.create({
  key: {paddingHorizontal: GUTTER},
  legend: {marginBottom: 6},
  head: {width: 24, alignItems: 'center'},
});

const stroke = (color: string, width: number, dash?: string) => (
  <Line
    x1={-9}
    x2={9}
    stroke={color}
    strokeWidth={width}
    strokeDasharray={dash}
    strokeLinecap="round"
  />
);

/** Every symbol of the chart and of the time axis, and the choice of the track's colours. */
export const ChartKey: FC<ChartKeyProps> = ({
  sail: {wind, races},
  speeds,
  partlyHidden,
  commented,
  colouring,
  onDone,
}) => {
  const text = useText();
  const {colors} = useTheme();
  const chart = useChartColors();
  const {tack, gybe, shift} = eventGlyphs(colors);
  const {start, mark, finish} = RACE_GLYPHS;

  const entries: (Entry | false | null)[] = [
    [
      <Glyph shape="boat" headingDeg={90} color={chart.ownBoat} />,
      messages['key.boat'],
    ],
    wind && [
      <G transform="scale(0.58)">
        <WindBadge fromDeg={0} />
      </G>,
      messages['key.wind'],
    ],
    wind && [<Glyph {...tack} />, messages.tack],
    wind && [<Glyph {...gybe} />, messages.gybe],
    wind && [<Glyph {...shift} />, messages['key.shift']],
    ...(races.length > 0
      ? ([
          [
            <Glyph {...start} color={chart.startLine} />,
            raceMessages.start,
            GUN_ICON,
          ],
          races.some(({line}) => line) && [
            stroke(chart.startLine, 2),
            messages['key.line'],
          ],
          [<Glyph {...mark} color={chart.mark} />, messages['key.mark'], 1],
          [
            <Glyph {...finish} color={chart.startLine} />,
            raceMessages.finish,
            FINISH_ICON,
          ],
        ] satisfies typeof entries)
      : []),
    wind && [stroke(colors.outline, 2), messages['key.idle']],
    [stroke(chart.trackBehind, 2), messages['key.behind']],
    [stroke(chart.highlight, HIGHLIGHT_WIDTH), messages['key.highlight']],
    commented && [null, messages['key.comment'], 'comment'],
    partlyHidden && [
      stroke(chart.trackHidden, 3, '0.1 6'),
      messages['key.hidden'],
    ],
  ];

  return (
    <Dialog
      title={text(messages.key)}
      onDismiss={() => onDone(colouring)}
      buttons={
        <Button
          variant="plain"
          label={text(common.close)}
          onPress={() => onDone(colouring)}
        />
      }>
      <Column gap={6} style={sheet.key}>
        {wind && (
          <Segments
            label={text(messages.colours)}
            choices={(['side', 'speed'] as const).map(value => ({
              value,
              label: text(messages[`colours.${value}`]),
            }))}
            value={colouring}
            onChange={onDone}
          />
        )}
        <View style={sheet.legend}>
          {wind && colouring === 'side' ? (
            <SidesLegend />
          ) : (
            <SpeedLegend {...speeds} />
          )}
        </View>
        {entries
          .filter(entry => !!entry)
          .map(([symbol, name, head]) => (
            <Row key={name.id}>
              <Svg aria-hidden width={32} height={24} viewBox="-16 -12 32 24">
                {symbol}
              </Svg>
              <Text grow>{text(name)}</Text>
              <View aria-hidden style={sheet.head}>
                {head && <MarkHead head={head} />}
              </View>
            </Row>
          ))}
      </Column>
    </Dialog>
  );
};
