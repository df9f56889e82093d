import {sql} from 'kysely';

/** `column like pattern`, where the pattern's `?` stands for what a user typed, taken literally. */
export const isLike = (column: string, pattern: string, typed: string) => {
  const literal = typed.replace(/[!%_]/g, '!$&');
  return sql<boolean>`${sql.ref(column)} like ${pattern.replace('?', () => literal)} escape '!'`;
};
