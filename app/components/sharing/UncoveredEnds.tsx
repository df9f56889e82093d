import differenceBy from 'lodash/differenceBy';
import type {FC} from 'react';
import {Column} from '../../ui/Layout';
import {EndSwitches} from './EndSwitches';
import {useFoundEnds} from './useFoundEnds';
import type {SharedSail, Sharing} from './useSharing';

interface UncoveredEndsProps {
  sharing: Sharing;
  sail: SharedSail;
  formerTrim: SharedSail['trim'];
}

/** Goes under a form's trim, and repeats there the switch of any end that changing it has uncovered. */
export const UncoveredEnds: FC<UncoveredEndsProps> = ({
  sharing,
  sail,
  formerTrim,
}) => {
  const {ends} = useFoundEnds(sharing.offersFor(sail).ends);
  const {ends: former} = useFoundEnds(
    sharing.offersFor({...sail, trim: formerTrim}).ends,
  );
  const uncovered =
    ends && former && differenceBy(ends.exposed, former.exposed, 'id');
  return (
    ends &&
    !!uncovered?.length && (
      <Column padded>
        <EndSwitches {...{sharing, ends}} which={uncovered} />
      </Column>
    )
  );
};
