import {statedWindDeg} from '@sailtrack/core/debrief';
import {aboutFleet, type Fleet} from '@sailtrack/core/fleet';
import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {Button} from '../../ui/Button';
import {Section} from '../../ui/forms/Section';
import {Row} from '../../ui/Layout';
import {Notice} from '../../ui/Notice';
import {messages as sailMessages} from '../sail-detail/messages';
import {messages} from './messages';
import {useFleetSentence} from './useFleetSentence';

interface RemarksProps {
  fleet: Fleet;
  isAlone: boolean;
  /** How many tracks are missing, for each reason. */
  unreached: number;
  withdrawn: number;
  reload: () => void;
  isWindPicked: boolean;
  onWind: (fromDeg?: number) => void;
}

/** Who is missing, whose clock was wrong and, where two winds fit, the question. */
export const Remarks: FC<RemarksProps> = props => {
  const {fleet, isAlone, unreached, withdrawn, reload, onWind} = props;
  const text = useText();
  const say = useFleetSentence();
  const {direction} = useFormat();
  const {wind, otherWind} = fleet;
  return (
    <>
      {unreached > 0 && (
        <Notice
          tone="warning"
          text={text(messages.unreached, {count: unreached})}
          action={{label: text(common.retry), onPress: reload}}
        />
      )}
      {withdrawn > 0 && (
        <Notice text={text(messages.withdrawn, {count: withdrawn})} />
      )}
      {isAlone && <Notice text={text(messages.alone)} />}
      {aboutFleet(fleet).map((finding, index) => (
        <Notice
          key={index}
          tone={finding.id === 'clockOut' ? 'warning' : 'info'}
          icon={finding.id === 'clockOut' ? 'clock-alert-outline' : undefined}
          text={say(finding)}
        />
      ))}
      {props.isWindPicked && (
        <Notice
          text={text(sailMessages['question.picked'])}
          action={{
            label: text(sailMessages['question.again']),
            onPress: () => onWind(undefined),
          }}
        />
      )}
      {wind && otherWind && !wind.sure && (
        <Section title={text(sailMessages.question)}>
          <Row gap={8}>
            {[wind, otherWind].map(each => (
              <Button
                key={each.fromDeg}
                grow
                variant="secondary"
                label={direction(statedWindDeg(each))}
                onPress={() => onWind(each.fromDeg)}
              />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
};
