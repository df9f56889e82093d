import type {Side} from '@sailtrack/core/analysis';
import type {Pace, SailFigures, SideFigures} from '@sailtrack/core/debrief';
import {type FC, Fragment} from 'react';
import {SideKey} from '../../components/sails/Legend';
import {messages as sailMessages} from '../../components/sails/messages';
import {UNKNOWN, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Section} from '../../ui/forms/Section';
import {Table} from '../../ui/Table';
import {Text} from '../../ui/Text';
import {messages} from './messages';

interface SidesTableProps {
  figures: SailFigures;
  notes: string[];
}

const SIDES: Side[] = ['port', 'starboard'];

const ALL_FIELDS: (keyof Pace)[] = [
  'durationS',
  'avgSogKn',
  'vmgKn',
  'windAngleDeg',
  'windKn',
  'heelDeg',
];

/** VMG means nothing on a reach. */
const GROUPS: {
  key: keyof SideFigures;
  title: keyof typeof messages;
  fields: (keyof Pace)[];
}[] = [
  {key: 'upwind', title: 'upwind', fields: ALL_FIELDS},
  {
    key: 'reach',
    title: 'reach',
    fields: ALL_FIELDS.filter(field => field !== 'vmgKn'),
  },
  {key: 'downwind', title: 'downwind', fields: ALL_FIELDS},
  {key: 'all', title: 'sides.all', fields: ['durationS', 'avgSogKn']},
];

const FIELDS = {
  durationS: {name: sailMessages.duration, show: 'duration'},
  avgSogKn: {name: messages['sides.speed'], show: 'speed'},
  vmgKn: {name: sailMessages.vmg, show: 'speed'},
  windAngleDeg: {name: messages['sides.angle'], show: 'angle'},
  windKn: {name: messages.windSpeed, show: 'windSpeed'},
  heelDeg: {name: messages.heel, show: 'angle'},
} as const;

const valueOf = (pace: Partial<Pace> | null, field: keyof Pace) =>
  pace?.[field] ?? null;

export const SidesTable: FC<SidesTableProps> = ({figures, notes}) => {
  const text = useText();
  const format = useFormat();

  const figure = (pace: Partial<Pace> | null, field: keyof Pace) => {
    const value = valueOf(pace, field);
    return value === null ? UNKNOWN : format[FIELDS[field].show](value);
  };

  const {tackingAngleDeg} = figures;
  const upwindNotes =
    tackingAngleDeg === null
      ? notes
      : [
          text(messages['sides.tackingAngle'], {
            angle: format.angle(tackingAngleDeg),
          }),
          ...notes,
        ];

  return (
    <Section title={text(messages.sides)}>
      {GROUPS.filter(({key}) => figures.both[key]).map(
        ({key, title, fields}) => (
          <Fragment key={key}>
            <Table
              name={text(messages[title])}
              corner={text(messages[title])}
              heads={SIDES.map(side => (
                <SideKey side={side} />
              ))}
              rows={fields
                .filter(field => valueOf(figures.both[key], field) !== null)
                .map(field => ({
                  name: text(FIELDS[field].name),
                  values: SIDES.map(side => figure(figures[side][key], field)),
                }))}
            />
            {key === 'upwind' &&
              upwindNotes.map(note => <Text key={note}>{note}</Text>)}
          </Fragment>
        ),
      )}
    </Section>
  );
};
