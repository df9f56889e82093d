import type {AnalysedSail} from '@sailtrack/core/analysis';
import {type Finding, findingValues} from '@sailtrack/core/debrief';
import {joinUnits, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {findingMessages} from './messages';

/** Puts this sail's findings into the reader's language and units. */
export const useSentence = (analysed: AnalysedSail) => {
  const text = useText();
  const format = useFormat();
  const formats = {...format, time: format.timeIn(analysed)};
  return (finding: Finding) =>
    joinUnits(
      text(findingMessages[finding.id], findingValues(finding, formats)),
    );
};
