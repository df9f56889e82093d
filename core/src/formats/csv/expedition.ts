/** Expedition's logs begin "!Boat,Utc,…", and repeat that header when the channels change. */
export const isExpeditionHeader = ([first, second]: string[]): boolean =>
  /^\s*!boat\s*$/i.test(first) && /^\s*utc\s*$/i.test(second);

/**
 * Turns the rows under an Expedition header into plain ones, or `null` for those to skip. From
 * version 12 a line "!boat,0,1,…" numbers the columns, and a row is the boat, the time, then
 * pairs of a number and a value.
 */
export const createExpeditionRows = () => {
  let columnOf = new Map<string, number>();

  const expand = (row: string[]): string[] => {
    const plain = row.slice(0, 2);
    for (let i = 2; i < row.length && row[i] !== ''; i += 2) {
      const column = columnOf.get(row[i]);
      if (column !== undefined) {
        plain[column] = row[i + 1];
      } else if (!/^\d+$/.test(row[i])) {
        return row;
      }
    }
    return plain;
  };

  return (row: string[]): string[] | null => {
    if (/^!boat$/i.test(row[0])) {
      columnOf = new Map(row.map((channel, column) => [channel, column]));
    }
    // Boat 0 is one's own; the others are rivals seen by AIS.
    if (row[0] === '' || Number(row[0]) !== 0) {
      return null;
    }
    return columnOf.size > 0 && row[2] ? expand(row) : row;
  };
};
