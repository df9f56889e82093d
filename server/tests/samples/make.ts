import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import manifest from '../../../package.json';
import {buildApp} from '../../src/app';
import {backUp} from '../../src/backup/backup';
import {readConfig} from '../../src/config';
import {signUpFullAccount} from '../support/fullAccount';

// Stores a data folder as this version writes it: `npx tsx server/tests/samples/make.ts`.
// Run it for each release that adds a migration, and never replace a released version's folder.

const dataDir = await mkdtemp(join(tmpdir(), 'sailtrack-sample-'));
const sample = join(import.meta.dirname, manifest.version);
const app = await buildApp(readConfig(dataDir, {}));
const url = await app.listen({port: 0, host: '127.0.0.1'});
await signUpFullAccount({url, ctx: app.ctx});
await rm(sample, {recursive: true, force: true});
await backUp(app.ctx, sample);
await app.close();
await rm(dataDir, {recursive: true});
