import {type FleetFinding, fleetSentence} from '@sailtrack/core/fleet';
import {gainsMessages} from '../../components/fleet/gains.messages';
import {joinUnits, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';

export const useFleetSentence = () => {
  const text = useText();
  const format = useFormat();
  return (finding: FleetFinding) =>
    fleetSentence(finding, format, (id, values) =>
      joinUnits(text(gainsMessages[id], values)),
    );
};
