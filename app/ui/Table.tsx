import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {themedSheet} from '../theme';
import {Text} from './Text';

export interface TableRow {
  name: string;
  values: string[];
}

interface TableProps {
  name: string;
  /** Over the rows' names. */
  corner?: string;
  /** One for each value of a row. */
  heads: ReactNode[];
  rows: TableRow[];
}

const useSheet = themedSheet(({colors}) => ({
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  name: {flex: 1.6},
  cell: {flex: 1, alignItems: 'flex-end'},
  value: {textAlign: 'right', fontVariant: ['tabular-nums']},
}));

/** Named figures, in a column or two. */
export const Table: FC<TableProps> = ({name, corner, heads, rows}) => {
  const sheet = useSheet();
  const line = (first: ReactNode, cells: ReactNode[], key?: string) => (
    <View key={key} role="row" style={sheet.row}>
      <View role={first ? 'rowheader' : 'cell'} style={sheet.name}>
        {first}
      </View>
      {cells.map((cell, index) => (
        <View
          key={index}
          role={key ? 'cell' : 'columnheader'}
          style={sheet.cell}>
          {cell}
        </View>
      ))}
    </View>
  );
  return (
    <View role="table" aria-label={name}>
      {heads.length > 1 &&
        line(corner && <Text variant="label">{corner}</Text>, heads)}
      {rows.map(row =>
        line(
          <Text>{row.name}</Text>,
          row.values.map(value => (
            <Text variant="strong" style={sheet.value}>
              {value}
            </Text>
          )),
          row.name,
        ),
      )}
    </View>
  );
};
