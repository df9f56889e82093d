import {commands} from './commands';

const help = [
  'Usage: sailtrack COMMAND',
  ...Object.entries(commands).map(
    ([name, {usage, summary}]) => `  ${name} ${usage}\n      ${summary}`,
  ),
].join('\n\n');

const [name = 'help', ...args] = process.argv.slice(2);

if (name === 'help' || process.argv.some(arg => /^(-h|--help)$/.test(arg))) {
  console.log(help);
} else if (!Object.hasOwn(commands, name)) {
  console.error(`sailtrack: there is no command "${name}".\n\n${help}`);
  process.exitCode = 1;
} else {
  try {
    const {run} = await commands[name].load();
    await run(args);
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    console.error(`sailtrack: ${message || code}`);
    process.exitCode = 1;
  }
}
