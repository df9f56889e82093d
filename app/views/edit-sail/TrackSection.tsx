import {type AnalysedSail, analyseSail} from '@sailtrack/core/analysis';
import {isoTime} from '@sailtrack/core/time';
import type {Stretch, Track} from '@sailtrack/core/track';
import {useFormikContext} from 'formik';
import type {FC, ReactNode} from 'react';
import {Totals} from '../../components/sails/Totals';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {momentAt, rangeOf} from '../../ui/charts/playhead';
import {Section} from '../../ui/forms/Section';
import {Column} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {messages as sailDetailMessages} from '../sail-detail/messages';
import {CutStarts} from './CutStarts';
import {EditRow} from './EditRow';
import {messages} from './messages';
import {type EditValues, withItem} from './values';

interface TrackSectionProps {
  track: Track;
  preview: AnalysedSail;
  underTrim: ReactNode;
}

const TOW_SHARE = 0.1;

/** Where a new stretch of motoring opens: on the way out, or on the way home once that is marked. */
const likelyTow = (
  {startedAt, endedAt}: AnalysedSail,
  marked: Stretch[],
): Stretch => {
  const at = (share: number) =>
    isoTime(momentAt(rangeOf(startedAt, endedAt), share));
  return marked.some(({from}) => from < at(TOW_SHARE))
    ? {from: at(1 - TOW_SHARE), to: endedAt}
    : {from: startedAt, to: at(TOW_SHARE)};
};

export const TrackSection: FC<TrackSectionProps> = ({
  track,
  preview,
  underTrim,
}) => {
  const text = useText();
  const format = useFormat();
  const {open} = useNavigation();
  const {
    values: {trim, motoring, starts},
    setFieldValue,
  } = useFormikContext<EditValues>();
  const time = format.timeIn(preview);
  const times = ({from, to}: Stretch) =>
    text(sailDetailMessages['stretch.chosen'], {
      from: time(from),
      to: time(to),
    });

  const pickTrim = () =>
    open('PickStretch', {
      title: text(messages.trim),
      analysed: analyseSail(track)!,
      initial: trim,
      onPick: (kept: Stretch) => setFieldValue('trim', kept),
    });

  const pickMotoring = (index: number) => {
    // The preview lags, and may still have the trim before this one.
    const analysed = analyseSail(track, {trim}) ?? preview;
    return open('PickStretch', {
      title: text(messages.motoring),
      analysed,
      initial: motoring[index] ?? likelyTow(analysed, motoring),
      onPick: (stretch: Stretch) =>
        setFieldValue('motoring', withItem(motoring, index, stretch)),
    });
  };

  return (
    <Section flush title={text(messages.track)}>
      <Column padded>
        <Totals analysed={preview} />
      </Column>
      {trim ? (
        <EditRow
          icon="content-cut"
          title={text(messages.trimmed)}
          subtitle={times(trim)}
          onPress={pickTrim}
          onRemove={() => setFieldValue('trim', null)}
        />
      ) : (
        <ListRow
          icon="content-cut"
          title={text(messages.trim)}
          subtitle={text(messages['trim.hint'])}
          onPress={pickTrim}
        />
      )}
      {trim && (
        <CutStarts
          starts={starts}
          trim={trim}
          time={time}
          onTrim={kept => setFieldValue('trim', kept)}
        />
      )}
      {underTrim}
      {motoring.map((stretch, index) => (
        <EditRow
          key={index}
          icon="engine-outline"
          title={text(messages.motoring)}
          subtitle={times(stretch)}
          onPress={() => pickMotoring(index)}
          onRemove={() => setFieldValue('motoring', withItem(motoring, index))}
        />
      ))}
      <ListRow
        icon="plus"
        title={text(messages['motoring.add'])}
        subtitle={text(messages['motoring.hint'])}
        onPress={() => pickMotoring(motoring.length)}
      />
    </Section>
  );
};
