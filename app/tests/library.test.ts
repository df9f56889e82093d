import {sliceSegment} from '@sailtrack/core/track';
import {
  eventually,
  exampleSail,
  idle,
  launchServices,
  type Services,
} from './launchServices';
import {phone, switchPhone} from './phone';

let app: Services;

beforeEach(async () => {
  switchPhone();
  app = await launchServices();
});

const pathsWith = part =>
  [...phone.files.keys()].filter(path => path.includes(part));
const titles = () =>
  app
    .sails()
    .map(({title}) => title)
    .sort();

const saveThree = async () => {
  const sails: {id: string}[] = [];
  for (const title of ['A', 'B', 'C']) {
    sails.push(await app.saveSail(exampleSail({title, visibility: 'public'})));
  }
  app = await launchServices();
  return sails;
};

test('saves, edits and deletions are all there after a kill', async () => {
  const [a, b] = await saveThree();
  await app.editSail(a.id, {title: 'A, renamed'});
  await app.deleteSail(b.id);
  await app.saveSail(exampleSail({title: 'D'}));

  app = await launchServices();
  expect(titles()).toEqual(['A, renamed', 'C', 'D']);
  expect(pathsWith(b.id)).toEqual([]);
});

test('a launch reads the index, and no sail’s own files', async () => {
  await saveThree();
  [...pathsWith('/sails/'), ...pathsWith('/tracks/')].forEach(path =>
    phone.files.set(path, Buffer.from('unread')),
  );
  app = await launchServices();
  expect(titles()).toEqual(['A', 'B', 'C']);
});

test.each([
  ['lost', path => phone.files.delete(path)],
  [
    'cut short',
    path => phone.files.set(path, phone.files.get(path)!.subarray(0, 99)),
  ],
  ['not a list', path => phone.files.set(path, Buffer.from('{"entries": 7}'))],
])('a list of sails that is %s is rebuilt', async (_, damage) => {
  await saveThree();
  const before = app.sails();
  pathsWith('index.json').forEach(damage);
  app = await launchServices();
  expect(app.sails()).toEqual(before);

  // With only the track files left, no one can know what was made private since.
  [...pathsWith('index.json'), ...pathsWith('/sails/')].forEach(damage);
  app = await launchServices();
  expect(app.sails()).toEqual(
    before.map(sail => ({...sail, visibility: 'private'})),
  );
});

test('a save killed in any of its writes, then repeated, makes one whole sail', async () => {
  for (let fatalWrite = 1; fatalWrite <= 3; fatalWrite++) {
    const sail = exampleSail({id: crypto.randomUUID(), visibility: 'public'});
    let writes = 0;
    phone.onWrite = () =>
      ++writes === fatalWrite ? {killAfterBytes: 9} : undefined;
    app.saveSail(sail);
    await idle();
    expect(writes).toBe(fatalWrite);

    app = await launchServices();
    const saved = await app.saveSail(sail);
    expect(saved).toMatchObject({id: sail.id, visibility: 'public'});
    expect(await app.loadTrack(saved)).toEqual(sail.track);
    app = await launchServices();
    expect(app.sails()).toHaveLength(fatalWrite);
  }
});

test('a longer track under an id that is taken loses no point', async () => {
  const sail = exampleSail({id: crypto.randomUUID()});
  await app.saveSail({...sail, track: [sliceSegment(sail.track[0], 0, 50)]});
  expect(await app.loadTrack(await app.saveSail(sail))).toEqual(sail.track);
});

test('a full disk refuses the save by name and spoils nothing', async () => {
  const [a] = await saveThree();
  phone.freeBytes = 0;
  await expect(app.saveSail(exampleSail())).rejects.toMatchObject({
    code: 'disk_full',
  });
  await expect(app.editSail(a.id, {title: 'Z'})).rejects.toMatchObject({
    code: 'disk_full',
  });
  app = await launchServices();
  expect(titles()).toEqual(['A', 'B', 'C']);

  await app.deleteSail(a.id);
  expect(titles()).toEqual(['B', 'C']);
});

test('a trim changes the figures, keeps every point, and may not leave nothing', async () => {
  const sail = await app.saveSail(exampleSail());
  const upTo = seconds => ({
    trim: {
      from: sail.startedAt,
      to: new Date(Date.parse(sail.startedAt) + seconds * 1000).toISOString(),
    },
  });
  const trimmed = await app.editSail(sail.id, upTo(40));
  expect(trimmed).toMatchObject({tacks: 0, durationS: 40});
  expect(await app.loadTrack(trimmed)).toEqual(exampleSail().track);

  await expect(app.editSail(sail.id, upTo(-1))).rejects.toMatchObject({
    code: 'empty_track',
  });
  expect(app.sails()).toEqual([trimmed]);
});

test('after a new analysis every summary is rebuilt unasked, and a kill loses none that is done', async () => {
  await saveThree();
  let analyses = 0;
  jest.doMock('@sailtrack/core/analysis', () => {
    const real = jest.requireActual('@sailtrack/core/analysis');
    return {
      ...real,
      analyseSail: (...args) => ({
        ...real.analyseSail(...args),
        tacks: 10 + analyses++,
      }),
    };
  });
  jest.doMock('@sailtrack/core/summary', () => ({
    ...jest.requireActual('@sailtrack/core/summary'),
    SUMMARY_VERSION: 'later',
  }));
  let entriesWritten = 0;
  phone.onWrite = path =>
    path.includes('/sails/') && ++entriesWritten === 2
      ? {killAfterBytes: 9}
      : undefined;
  await launchServices();
  await eventually(() => expect(entriesWritten).toBe(2));

  app = await launchServices();
  jest.dontMock('@sailtrack/core/analysis').dontMock('@sailtrack/core/summary');
  await eventually(() =>
    expect(
      app
        .sails()
        .map(({tacks}) => tacks)
        .sort(),
    ).toEqual([10, 12, 13]),
  );
});
