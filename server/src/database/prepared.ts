import type {Compilable, CompiledQuery} from 'kysely';
import type {Db} from '.';

const slotFor = (index: number) => `\0${index}`;

/**
 * For the busiest paths, where building a query takes longer than running it. `build` runs once for
 * each number of values, on stand-ins, so it may only hand them to the query as parameters.
 */
export const prepared = <Values extends string[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
) => {
  const compiled = new WeakMap<
    Db,
    {query: CompiledQuery<Row>; sources: number[]}[]
  >();

  const compile = (db: Db, count: number) => {
    const slots = Array.from({length: count}, (_, i) => slotFor(i));
    const query = build(db, ...(slots as Values)).compile();
    return {
      query,
      sources: query.parameters.map(value => slots.indexOf(value as string)),
    };
  };

  return async (db: Db, ...values: Values): Promise<Row[]> => {
    const byCount = compiled.get(db) ?? [];
    compiled.set(db, byCount);
    const {query, sources} = (byCount[values.length] ??= compile(
      db,
      values.length,
    ));
    const parameters = query.parameters.map(
      (fixed, i) => values[sources[i]] ?? fixed,
    );
    return (await db.executeQuery<Row>({...query, parameters})).rows;
  };
};
