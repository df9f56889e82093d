import type {AnalysedSail} from '@sailtrack/core/analysis';
import {findings, findingValues} from '@sailtrack/core/debrief';
import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {themedSheet} from '../../theme';
import {Button} from '../../ui/Button';
import {Column} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {findingMessages, messages} from './messages';

interface FindingsProps {
  analysed: AnalysedSail;
  /** Only the sail's owner can. */
  onEnterWind?: () => void;
}

const useSheet = themedSheet(({colors}) => ({
  card: {
    padding: 14,
    borderLeftWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));

/** What a coach would say first. */
export const Findings: FC<FindingsProps> = ({analysed, onEnterWind}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const {wind} = analysed;
  const found = findings(analysed);
  const formats = {
    metres: format.metres,
    nauticalMiles: format.distance,
    knots: format.speed,
    time: format.timeIn(analysed),
  };

  return (
    <Column gap={8} style={sheet.card}>
      {found.map((finding, index) => (
        <Text key={finding.id} variant={index === 0 ? 'strong' : 'body'}>
          {text(findingMessages[finding.id], findingValues(finding, formats))}
        </Text>
      ))}
      {wind && (
        <Text variant="caption">
          {text(
            messages[wind.source === 'entered' ? 'wind.entered' : 'wind.track'],
            {
              direction: format.direction(wind.fromDeg),
            },
          )}
        </Text>
      )}
      {onEnterWind && found.some(({id}) => id === 'noBeat') && (
        <Button
          icon="weather-windy"
          label={text(messages['wind.enter'])}
          onPress={onEnterWind}
        />
      )}
    </Column>
  );
};
