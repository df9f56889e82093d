import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Study} from '../../components/sails/useStudy';
import {themedSheet} from '../../theme';
import {Column} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {useSentence} from './useSentence';

interface FindingsProps {
  study: Study;
  /** What the sail's owner can do about its wind. */
  windAction: ReactNode;
}

const useSheet = themedSheet(({colors}) => ({
  card: {
    padding: 14,
    borderLeftWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  wind: {
    paddingTop: 10,
    marginTop: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
}));

/** What a coach would say first: of the sailing, and then of the wind. */
export const Findings: FC<FindingsProps> = ({
  study: {analysed, debrief},
  windAction,
}) => {
  const sheet = useSheet();
  const sentence = useSentence(analysed);
  const lines = (findings: typeof debrief.wind) =>
    findings.map((finding, index) => (
      <Text key={finding.id} variant={index === 0 ? 'strong' : 'body'}>
        {sentence(finding)}
      </Text>
    ));

  return (
    <Column gap={8} style={sheet.card}>
      {lines(debrief.sailing)}
      {debrief.wind.length > 0 && (
        <Column gap={8} style={sheet.wind}>
          {lines(debrief.wind)}
        </Column>
      )}
      {windAction}
    </Column>
  );
};
