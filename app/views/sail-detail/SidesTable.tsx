import type {Side} from '@sailtrack/core/analysis';
import type {Pace, SailFigures, SideFigures} from '@sailtrack/core/debrief';
import {type FC, Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {messages as sailMessages} from '../../components/sails/messages';
import {UNKNOWN, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {themedSheet} from '../../theme';
import {Section} from '../../ui/forms/Section';
import {Text} from '../../ui/Text';
import {SideKey} from './Legend';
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

const useSheet = themedSheet(({colors}) => ({
  row: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  name: {flex: 1.3},
  cell: {flex: 1, alignItems: 'flex-end'},
}));

export const SidesTable: FC<SidesTableProps> = ({figures, notes}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();

  const row = (
    name: ReactNode,
    cellOf: (side: Side) => ReactNode,
    key?: string,
  ) => (
    <View key={key} role="row" style={sheet.row}>
      <View role="rowheader" style={sheet.name}>
        {name}
      </View>
      {SIDES.map(side => (
        <View key={side} role="cell" style={sheet.cell}>
          {cellOf(side)}
        </View>
      ))}
    </View>
  );

  const figure = (pace: Partial<Pace> | null, field: keyof Pace) => {
    const value = valueOf(pace, field);
    return (
      <Text variant="strong">
        {value === null ? UNKNOWN : format[FIELDS[field].show](value)}
      </Text>
    );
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
            <View role="table" aria-label={text(messages[title])}>
              {row(
                <Text variant="label">{text(messages[title])}</Text>,
                side => (
                  <SideKey side={side} />
                ),
              )}
              {fields
                .filter(field => valueOf(figures.both[key], field) !== null)
                .map(field =>
                  row(
                    <Text>{text(FIELDS[field].name)}</Text>,
                    side => figure(figures[side][key], field),
                    field,
                  ),
                )}
            </View>
            {key === 'upwind' &&
              upwindNotes.map(note => <Text key={note}>{note}</Text>)}
          </Fragment>
        ),
      )}
    </Section>
  );
};
