import {beatSteps, restStep, simulateSail} from '@sailtrack/core/simulator';
import {sliceSegment} from '@sailtrack/core/track';
import {launchApp} from './launchApp';
import {phone, switchPhone} from './phone';
import {
  ALLOWED,
  changeAccess,
  freezeTimers,
  play,
  receiver,
  REFUSED,
  sail,
  settle,
} from './receiver';

const HARBOUR = {lat: 38.68, lon: -9.42};

/** The whole app, with timers that never fire: `act` lets all else finish. */
const launch = async () => {
  const nowMs = Date.now();
  const {act: actReact, fireEvent, screen, visible} = launchApp();
  // The testing library resets the frozen clock as it loads.
  jest.setSystemTime(nowMs);
  const act = (work?) =>
    actReact(async () => {
      await work?.();
      await settle();
    });
  await act();
  const app = {
    act,
    visible,
    press: name =>
      act(
        () =>
          void fireEvent.press(visible().getAllByRole('button', {name}).at(-1)),
      ),
    type: (label, text) =>
      act(
        () => void fireEvent.changeText(visible().getByLabelText(label), text),
      ),
    sails: () =>
      require('../services/library').selectMySails(
        require('../store/store').store.getState(),
      ),
  };
  for (const name of ['I understand', 'Continue without an account']) {
    if (screen.queryByRole('button', {name})) {
      await app.press(name);
    }
  }
  return app;
};

const record = async () => {
  changeAccess(ALLOWED);
  const app = await launch();
  await app.press('Record');
  return app;
};

beforeEach(() => {
  switchPhone();
  freezeTimers();
});

test('a sail is recorded, paused, picked up after a kill, saved and analysed', async () => {
  const [beat] = simulateSail({script: beatSteps(4, 120)}).track;
  let app = await launch();
  await app.press('Record');
  expect(
    app.visible().getByText(/also while the screen is locked/),
  ).toBeTruthy();
  await app.press('Continue');
  await app.act(() => play([sliceSegment(beat, 0, 300)]));
  expect(app.visible().getByLabelText('Time: 5:00')).toBeTruthy();
  expect(app.visible().getByLabelText(/Speed \(SOG\): \d\.\d kn/)).toBeTruthy();

  await app.press('Pause');
  expect(receiver().config.app?.stopOnTerminate).toBe(true);
  await app.press('Resume');
  await app.act(() => play([sliceSegment(beat, 300, 400)]));
  app = await launch();
  expect(app.visible().getByText('Recording')).toBeTruthy();
  await app.act(() => play([sliceSegment(beat, 400, Infinity)]));

  await app.press('Stop');
  await app.type('Title', 'Tuning up');
  await app.press('Save');
  expect(app.visible().getByLabelText('Tacks: 4')).toBeTruthy();
  expect(app.sails()).toMatchObject([
    {title: 'Tuning up', visibility: 'private', points: beat.t.length},
  ]);
  expect(receiver().config.app?.stopOnTerminate).toBe(true);
  expect(receiver().stored).toEqual([]);
});

test('the drive home is trimmed off at Save, and Undo brings it back', async () => {
  const {track} = simulateSail({script: [...beatSteps(4, 150), restStep(120)]});
  const app = await record();
  await app.act(async () => {
    await play(track);
    const from = {lat: track[0].lat.at(-1), lon: track[0].lon.at(-1)};
    await sail({from, cogDeg: 20, sogKn: 48, seconds: 300});
  });
  await app.press('Stop');
  expect(app.visible().getByText(/looks like a journey by road/)).toBeTruthy();
  await app.press('Undo');
  expect(app.visible().getByText(/^5\.\d\d\snm$/)).toBeTruthy();
  await app.press('Leave it out');
  await app.press('Save');

  expect(app.sails()[0].distanceNm).toBeLessThan(1.5);
  expect(app.sails()[0].maxSogKn).toBeLessThan(10);
});

test('from Save one can carry on, or discard after a question', async () => {
  const app = await record();
  await app.press('Stop');
  expect(app.visible().getByText(/Nothing to save yet/)).toBeTruthy();
  await app.press('Carry on recording');
  await app.act(() => sail({from: HARBOUR, cogDeg: 90, sogKn: 5, seconds: 30}));
  await app.press('Stop');
  await app.press('Discard sail');
  expect([...phone.files.keys()].join()).toMatch(/recordings/);
  await app.press('Discard');

  expect(app.visible().getByRole('button', {name: 'Record'})).toBeTruthy();
  expect([...phone.files.keys()].join()).not.toMatch(/recordings/);
});

test('a full disk is shown while recording and at Save, and loses nothing', async () => {
  const app = await record();
  phone.freeBytes = 500;
  await app.act(() => sail({from: HARBOUR, cogDeg: 90, sogKn: 5, seconds: 60}));
  expect(app.visible().getByText(/What was recorded is safe/)).toBeTruthy();

  await app.press('Stop');
  await app.press('Save');
  expect(app.visible().getByText(/Free some space and try again/)).toBeTruthy();
  phone.freeBytes = Infinity;
  await app.press('Save');
  expect(app.sails()).toMatchObject([{points: 60}]);
});

test.each([
  [REFUSED, /may not use your location/],
  [{...ALLOWED, accuracyAuthorization: 1}, /Precise Location/],
  [{...ALLOWED, enabled: false}, /switched off/],
])(
  'without location (%j) it says why and leads to Settings',
  async (answer, reason) => {
    receiver().answer = answer;
    const app = await launch();
    await app.press('Record');
    await app.press('Continue');
    expect(app.visible().getByText(reason)).toBeTruthy();

    await app.press('Open Settings');
    expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
    await app.act(() =>
      changeAccess({...ALLOWED, enabled: true, accuracyAuthorization: 0}),
    );
    expect(app.visible().queryByText(reason)).toBeNull();
  },
);
