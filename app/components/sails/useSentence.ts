import {type Finding, findingValues} from '@sailtrack/core/debrief';
import type {Totals} from '@sailtrack/core/track';
import {joinUnits, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {findingMessages} from './findings.messages';

/** Puts this sail's findings into the reader's language and units. */
export const useSentence = (sail: Pick<Totals, 'startedAt' | 'endedAt'>) => {
  const text = useText();
  const format = useFormat();
  const formats = {...format, time: format.timeIn(sail)};
  return (finding: Finding) =>
    joinUnits(
      text(findingMessages[finding.id], findingValues(finding, formats)),
    );
};
