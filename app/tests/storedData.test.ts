import {posix} from 'node:path';
import {breakRequests, nameOf, reply} from './faults';
import {idle, launchServices} from './launchServices';
import {phone} from './phone';
import stored from './samples/phone-v1.json';

test('what version 1 left on a phone opens whole', async () => {
  for (const [path, text] of Object.entries(stored.files)) {
    phone.files.set(path, Buffer.from(text));
    phone.folders.add(posix.dirname(path));
  }
  phone.keyValues = new Map(Object.entries(stored.keyValues));
  phone.keychain = new Map(Object.entries(stored.keychain));
  const tried: string[] = [];
  breakRequests('', (_, request) => {
    tried.push(`${nameOf(request)} ${request.headers.Authorization}`);
    return reply(503, {code: 'busy'});
  });
  const app = await launchServices();
  await idle();

  expect(app.select(app.selectDisclaimerAccepted)).toBe(true);
  expect(app.select(app.selectServerUrl)).toBe('https://sail.example.org');
  expect(app.select(app.selectMe)).toMatchObject({
    displayName: 'Ana Example',
    units: 'metric',
    privacyRadiusM: 600,
  });
  expect(tried).toContain('PATCH /me Bearer example-token');
  expect(app.select(app.selectOutbox).map(({kind}) => kind)).toEqual([
    'sail',
    'sail',
    'me',
    'sail',
    'me',
  ]);

  const sails = app.sails().toSorted((a, b) => a.title.localeCompare(b.title));
  expect(sails).toMatchObject([
    {
      title: 'Renamed',
      windFromDeg: 45,
      uploaded: true,
      unsent: {title: expect.any(String)},
    },
    {title: 'Waiting', visibility: 'followers', uploaded: false},
  ]);
  expect(await app.loadTrack(sails[1])).toMatchObject([
    {lat: [38.68, 38.6802, 38.6804, 38.6806], sogKn: [4.3, 4.3, null, 4.3]},
  ]);
});
