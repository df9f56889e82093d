import {killApp, phone, switchPhone} from './phone';

const launch = () => require('../device/files');

/** Lets every call that is under way go as far as it can. */
const settle = () => new Promise(setImmediate);

beforeEach(() => {
  switchPhone();
});

test('appends land in the order made, and a torn last line is handed back', async () => {
  const {appendText, readLines} = launch();
  const written = Array.from({length: 50}, (_, i) => `${i}`.repeat(20_000));
  await Promise.all(written.map(line => appendText('a/log', `${line}\n`)));
  await appendText('a/log', 'torn');

  const lines: string[] = [];
  expect(await readLines('a/log', line => lines.push(line))).toBe('torn');
  expect(lines).toEqual(written);
});

test('a kill at any step of a replacement leaves the old text or the new', async () => {
  const found = new Set();
  for (let ticks = 0; ticks < 80; ticks++) {
    await launch().writeText('a/file', 'old');
    launch().writeText('a/file', 'new');
    for (let tick = 0; tick < ticks; tick++) {
      await undefined;
    }
    killApp();
    await settle();
    found.add(await launch().readText('a/file'));
    expect(await launch().listFolder('a')).toEqual(['file']);
  }
  expect([...found]).toEqual(['old', 'new']);
});

test('a full disk is named, and keeps the old text', async () => {
  const {DiskFullError, readText, writeText} = launch();
  await writeText('file', 'old');
  phone.freeBytes = 2;

  await expect(writeText('file', 'new')).rejects.toBeInstanceOf(DiskFullError);
  expect(await readText('file')).toBe('old');
});

test('what is missing reads as empty, and removing it is no error', async () => {
  const {listFolder, moveFile, readJson, removePath, writeText} = launch();
  await writeText('a/b/torn.json', '{"title": "Eve');
  await moveFile('a/b/torn.json', 'c/torn.json');
  await removePath('a');
  await removePath('a');

  expect(await listFolder('a')).toEqual([]);
  expect(await listFolder('c')).toEqual(['torn.json']);
  const format = require('../device/formats').defineFormat();
  expect(await readJson('c/torn.json', format)).toBeNull();
  expect(await readJson('c/missing.json', format)).toBeNull();
});
