import type {AnalysedSail} from '@sailtrack/core/analysis';
import {type Finding, findingValues} from '@sailtrack/core/debrief';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {findingMessages} from './messages';

/** No line may begin with a lone "s" or "m". */
const BEFORE_UNIT = /(\d) (?=[sm](?:[ .,:]|$))/g;

/** Puts this sail's findings into the reader's language and units. */
export const useSentence = (analysed: AnalysedSail) => {
  const text = useText();
  const format = useFormat();
  const formats = {...format, time: format.timeIn(analysed)};
  return (finding: Finding) =>
    text(findingMessages[finding.id], findingValues(finding, formats)).replace(
      BEFORE_UNIT,
      '$1\u00a0',
    );
};
