import type {AnalysedSail} from '@sailtrack/core/analysis';
import {isoTime} from '@sailtrack/core/time';
import type {Stretch} from '@sailtrack/core/track';
import type {FC} from 'react';
import {AsSailed} from '../../components/sails/AsSailed';
import {useStudy} from '../../components/sails/useStudy';
import {useTopBar} from '../../navigation/useTopBar';
import {clampTo, type Playhead, usePlayhead} from '../../ui/charts/playhead';
import {Column} from '../../ui/Layout';
import {StretchChart} from './StretchChart';
import {StretchSlider} from './StretchSlider';

interface PickStretchProps {
  title: string;
  /** Its start and end are the limits of the choice. */
  analysed: AnalysedSail;
  initial: Stretch | null;
  onPick: (stretch: Stretch) => void;
}

const isoOf = (end: Playhead) => isoTime(end.get());

export const PickStretch: FC<PickStretchProps> = ({
  title,
  analysed,
  initial,
  onPick,
}) => {
  const study = useStudy(analysed);
  const from = usePlayhead(
    clampTo(study.range, Date.parse(initial?.from ?? analysed.startedAt)),
  );
  const to = usePlayhead(
    clampTo(study.range, Date.parse(initial?.to ?? analysed.endedAt)),
  );
  useTopBar(title);
  return (
    <AsSailed track={analysed.track}>
      <Column grow gap={8}>
        <StretchChart study={study} ends={[from, to]} />
        <StretchSlider
          study={study}
          ends={[from, to]}
          onPick={() => onPick({from: isoOf(from), to: isoOf(to)})}
        />
      </Column>
    </AsSailed>
  );
};
