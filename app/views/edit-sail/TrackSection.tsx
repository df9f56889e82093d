import {type AnalysedSail, analyseSail} from '@sailtrack/core/analysis';
import type {Stretch, Track} from '@sailtrack/core/track';
import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {Totals} from '../../components/sails/Totals';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {Section} from '../../ui/forms/Section';
import {Column} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {messages as sailDetailMessages} from '../sail-detail/messages';
import {EditRow} from './EditRow';
import {messages} from './messages';
import {type EditValues, withItem} from './values';

interface TrackSectionProps {
  track: Track;
  preview: AnalysedSail;
}

export const TrackSection: FC<TrackSectionProps> = ({track, preview}) => {
  const text = useText();
  const format = useFormat();
  const {open} = useNavigation();
  const {
    values: {trim, motoring},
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
      analysed: trim ? analyseSail(track)! : preview,
      initial: trim,
      onPick: (kept: Stretch) => setFieldValue('trim', kept),
    });

  const pickMotoring = (index: number) =>
    open('PickStretch', {
      title: text(messages.motoring),
      analysed: preview,
      initial: motoring[index] ?? null,
      onPick: (stretch: Stretch) =>
        setFieldValue('motoring', withItem(motoring, index, stretch)),
    });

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
