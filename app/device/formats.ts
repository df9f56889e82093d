import {parseJson} from '../helpers/json';

// All that the app stores says which version wrote it, and is read through a format. Once anything
// from a later release is met, nothing more is replaced or removed, since its meaning is unknown.

let metNewerData = false;
let announce = () => {};

export const newerDataMet = new Promise<void>(resolve => {
  announce = resolve;
});

export const hasMetNewerData = () => metNewerData;

export const refuseNewerData = (): never => {
  metNewerData = true;
  announce();
  throw Object.assign(new Error('Stored by a later release'), {
    code: 'newer_data',
  });
};

/** Turns one version's value into the next's. A released one is never changed. */
export type Migration = (older: never) => object;

/** A format at version 1, and one higher for each migration. */
export const defineFormat = <Value extends object>(
  ...migrations: Migration[]
) => {
  const version = migrations.length + 1;

  const upgrade = (stored: object, from: number) =>
    from > version
      ? refuseNewerData()
      : (migrations
          .slice(from - 1)
          .reduce(
            (value, migrate) => migrate(value as never),
            stored,
          ) as Value);

  return {
    version,
    upgrade,
    /** `null` for text that is missing or damaged. */
    parse: (text: string | null) => {
      const {version: from, ...stored} =
        parseJson<{version?: number}>(text) ?? {};
      return from ? upgrade(stored, from) : null;
    },
    print: (value: Value) => JSON.stringify({version, ...value}),
  };
};

export type Format<Value extends object> = ReturnType<
  typeof defineFormat<Value>
>;
