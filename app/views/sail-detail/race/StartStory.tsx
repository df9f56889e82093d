import {sailSeries, sliceSail} from '@sailtrack/core/analysis';
import {type LineBias, statedWindDeg} from '@sailtrack/core/debrief';
import {SECOND_MS} from '@sailtrack/core/time';
import {type FC, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {startRange} from '../../../components/sails/raceMarks';
import {useFormat} from '../../../locale/format';
import {useText} from '../../../locale/text';
import {GUTTER} from '../../../theme';
import {stretchOver} from '../../../ui/charts/playhead';
import {Column} from '../../../ui/Layout';
import {Text} from '../../../ui/Text';
import type {RaceProps} from '../reading';
import {StartFigures} from '../StartFigures';
import {messages} from './messages';
import {StartPicture} from './StartPicture';
import {StartSpeeds} from './StartSpeeds';

/** After the gun, enough to show the way out. More would shrink the approach. */
const AWAY_MS = 30 * SECOND_MS;

const sheet = StyleSheet.create({story: {paddingHorizontal: GUTTER}});

/** A start's figures, its picture and its build-up of speed. */
export const StartStory: FC<RaceProps> = ({reading: {whole}, debrief}) => {
  const text = useText();
  const format = useFormat();
  const {race, start} = debrief;
  const {range, series, windFromDeg} = useMemo(() => {
    const shown = {...startRange(race), toMs: race.gun.t + AWAY_MS};
    const approach = sliceSail(whole, stretchOver(shown));
    const {wind} = approach ?? whole;
    return {
      range: shown,
      series: approach ? sailSeries(approach) : [],
      windFromDeg: wind ? statedWindDeg(wind) : 0,
    };
  }, [whole, race]);

  const aboutBias = ({end, advantageM, gaveAwayM, gaveAwayS}: LineBias) =>
    end
      ? [
          text(messages['start.favoured'], {
            end,
            distance: format.metres(advantageM),
          }),
          gaveAwayS > 0 &&
            text(messages['start.gaveAway'], {
              distance: format.metres(gaveAwayM),
              duration: format.seconds(gaveAwayS),
            }),
        ]
          .filter(Boolean)
          .join(' ')
      : text(messages['start.square']);

  return (
    <Column gap={14} style={sheet.story}>
      <StartFigures start={start} fullSpeedKn={start.fullSpeedKn} />
      {start.bias && <Text>{aboutBias(start.bias)}</Text>}
      <StartPicture {...{debrief, series, windFromDeg}} track={whole.track} />
      <StartSpeeds
        {...{series, range}}
        gunMs={race.gun.t}
        fullSpeedKn={start.fullSpeedKn}
      />
      {!race.line && (
        <Text variant="caption">
          {text(
            messages[
              race.source === 'entered' ? 'start.noLine' : 'start.estimated'
            ],
          )}
        </Text>
      )}
    </Column>
  );
};
