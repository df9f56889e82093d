import {parseArgs, type ParseArgsConfig} from 'node:util';

const directionOf = (option: string, typed?: string): number | null => {
  if (typed !== undefined && !(/^\d+(\.\d+)?$/.test(typed) && +typed <= 360)) {
    throw new Error(
      `${option} takes the direction that the wind came from, 0 to 360.`,
    );
  }
  return typed === undefined ? null : Number(typed) % 360;
};

/** The arguments of a command that reads tracks: its files, the wind, `--json`, and options of its own that take a value. */
export const readArguments = <Name extends string>(
  args: string[],
  ...names: Name[]
) => {
  const options: ParseArgsConfig['options'] = {json: {type: 'boolean'}};
  for (const name of ['wind', 'wind-near', ...names]) {
    options[name] = {type: 'string'};
  }
  const {values, positionals} = parseArgs({
    // parseArgs would take the -10 of "--wind -10" for an option.
    args: args.map(arg => (/^-\d/.test(arg) ? ` ${arg}` : arg)),
    allowPositionals: true,
    options,
  });
  const typed = values as Partial<Record<Name | 'wind' | 'wind-near', string>>;
  return {
    ...typed,
    paths: positionals,
    json: values.json === true,
    winds: {
      windFromDeg: directionOf('--wind', typed.wind),
      windAnswerDeg: directionOf('--wind-near', typed['wind-near']),
    },
  };
};
