import type {Page} from '@sailtrack/core/api/common';
import {textSchema} from '@sailtrack/core/api/common';
import {type Expression, type SelectQueryBuilder, sql} from 'kysely';
import {z} from 'zod';
import {ApiError} from '../errors';

const PAGE_SIZE = 20;

const cursorSchema = z.tuple([textSchema(300), textSchema(150)]);

export const readCursor = (cursor?: string): string[] => {
  if (!cursor) {
    return [];
  }
  try {
    return cursorSchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ApiError('invalid_cursor', 'That is not a cursor of this list.');
  }
};

type TextColumn = string | Expression<string>;

export interface Paging {
  /** What to sort by, then a unique column. Both go into the cursor, so the viewer must be free to see them. */
  by: [TextColumn, TextColumn];
  direction: 'asc' | 'desc';
  size?: number;
}

interface Place {
  pageKey: string;
  pageId: string;
}

/** The rows beyond `after`, which is a cursor's two values or none, and one more than a page holds. */
export const selectPage = <Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  {by, direction, size = PAGE_SIZE}: Paging,
  after: string[],
) => {
  const [key, id] = by.map(column =>
    typeof column === 'string' ? sql.ref(column) : sql`${column}`,
  );
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest =
    after.length > 0
      ? query.where(
          sql<boolean>`(${key}, ${id}) ${beyond} (${sql.join(after)})`,
        )
      : query;
  return (
    rest
      .select([key.as('pageKey'), id.as('pageId')])
      .orderBy(key, direction)
      .orderBy(id, direction)
      // Given a limit as a parameter, SQLite plans the query anew each time.
      .limit(sql.lit(size + 1))
      .$castTo<Row & Place>()
  );
};

export const toPage = <Row>(
  rows: (Row & Place)[],
  size = PAGE_SIZE,
): Page<Row> => {
  const last = rows.length > size && rows[size - 1];
  return {
    items: rows.slice(0, size),
    next: last
      ? Buffer.from(JSON.stringify([last.pageKey, last.pageId])).toString(
          'base64url',
        )
      : null,
  };
};

/** A page by key, not by offset: rows added meanwhile neither shift nor repeat any. */
export const fetchPage = async <Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  paging: Paging & {cursor?: string},
) =>
  toPage<Row>(
    await selectPage(query, paging, readCursor(paging.cursor)).execute(),
    paging.size,
  );

export const mapPage = <From, To>(
  {items, next}: Page<From>,
  convert: (item: From) => To,
): Page<To> => ({items: items.map(convert), next});
