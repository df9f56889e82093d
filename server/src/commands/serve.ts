import {parseArgs} from 'node:util';
import {buildApp} from '../app';
import {readConfig} from '../config';
import {buildDemo, DEMO_NOTE} from '../demo';
import {DATA_OPTION} from './operator';

export const run = async (args: string[]) => {
  const {values} = parseArgs({
    args,
    options: {
      ...DATA_OPTION,
      port: {type: 'string', default: '8080'},
      host: {type: 'string', default: '127.0.0.1'},
      demo: {type: 'boolean'},
    },
  });
  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port > 65535) {
    throw new Error('--port takes a number from 0 to 65535.');
  }

  const app = values.demo
    ? await buildDemo()
    : await buildApp(readConfig(values.data));
  try {
    const address = await app.listen({port, host: values.host});
    // Ctrl-C under `npm start` arrives twice: from the terminal, and passed on by npm.
    let closing: Promise<void> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => void (closing ??= app.close()));
    }
    console.log(`Sailtrack is running at ${address}/app/`);
    if (values.demo) {
      console.log(DEMO_NOTE);
    }
  } catch (error) {
    await app.close();
    throw error;
  }
};
