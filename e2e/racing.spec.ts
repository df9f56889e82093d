import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import type {RaceEvent} from '@sailtrack/core/api/events';
import {destination, type LatLon} from '@sailtrack/core/geo';
import {CASCAIS_BAY, simulateRegatta} from '@sailtrack/core/simulator';
import {type Account, openSignedIn, signUp} from './support/accounts';
import {answer, button, screenOf, topBar} from './support/app';
import {simulateGps} from './support/gps';
import {type RunningServer, startServer} from './support/server';
import {expect, test} from './support/test';

const north = (runM: number) => destination(CASCAIS_BAY, 0, runM);
const COURSE = {
  startLine: {
    pin: destination(CASCAIS_BAY, 270, 80),
    boat: destination(CASCAIS_BAY, 90, 80),
  },
  marks: [north(300)],
};

const createBoat = (owner: Account, sailNumber: string) =>
  owner.call<{id: string}>('POST', '/boats', {
    name: `Boat ${sailNumber}`,
    className: 'J/70',
    sailNumber,
  });

/** A live race with a boat accepted for each sailor, numbered POR 1 and up. */
const liveRace = async (
  officer: Account,
  sailors: Account[],
  startsAt: string,
) => {
  const club = await officer.call<{id: string}>('POST', '/clubs', {
    name: 'Example Sailing Club',
  });
  const {id} = await officer.call<RaceEvent>(
    'POST',
    `/clubs/${club.id}/events`,
    {name: 'Race 1', startsAt, ...COURSE},
  );
  for (const [i, sailor] of sailors.entries()) {
    const {id: boatId} = await createBoat(sailor, `POR ${i + 1}`);
    await sailor.call('POST', `/events/${id}/registrations`, {boatId});
    await officer.call('PATCH', `/events/${id}/registrations/${boatId}`, {
      status: 'accepted',
    });
  }
  await officer.call('PATCH', `/events/${id}`, {status: 'live'});
  return `events/${id}`;
};

const joinAsBoat = async (page: Page, sailor: Account, path: string) => {
  const gps = await simulateGps(page);
  await openSignedIn(page, sailor, path);
  await button(page, 'Join as boat').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Any signed-in viewer will see the boat',
  );
  await answer(page, 'Join');
  return gps;
};

/** A fix a second, on the real clock, until the returned function is called. */
const keepSailing = (
  gps: Awaited<ReturnType<typeof simulateGps>>,
  from: LatLon,
) => {
  const startMs = Date.now();
  let isSailing = true;
  const sailing = (async () => {
    while (isSailing) {
      await gps.at({
        ...destination(from, 0, (Date.now() - startMs) * 0.003),
        sogKn: 5.8,
        cogDeg: 0,
      });
      await new Promise(resolve => setTimeout(resolve, 1000));
    }
  })();
  return () => {
    isSailing = false;
    return sailing;
  };
};

const standing = (page: Page, sailNumber: string) =>
  screenOf(page).getByRole('listitem').filter({hasText: sailNumber});

/** Most of the 30 s that a boat must be silent for, but too little to grey one that still sends. */
const LEAP_MS = 20_000;

const withLeapingClock = test.extend<{leaping: RunningServer}>({
  leaping: async ({}, provide) => {
    const server = await startServer([], {
      NODE_OPTIONS: `--import=${new URL('./support/clock.js', import.meta.url)}`,
      CLOCK_LEAP_MS: `${LEAP_MS}`,
    });
    await provide(server);
    await server.stop();
  },
  baseURL: ({leaping}, provide) => provide(leaping.url),
});

withLeapingClock(
  'Acceptance 8: Live fleet',
  async ({leaping: server, page: shore, newPage}) => {
    const [viewer, ...sailors] = await Promise.all(
      ['Viewer', 'One', 'Two'].map(name => signUp(server.url, name)),
    );
    const path = await liveRace(viewer, sailors, new Date().toISOString());
    await openSignedIn(shore, viewer, `${path}/live`);
    await expect(screenOf(shore)).toContainText('No boat has joined yet');
    const phones = [await newPage(), await newPage()];
    const receivers = await Promise.all(
      phones.map((phone, i) => joinAsBoat(phone, sailors[i], path)),
    );
    const stops = receivers.map((gps, i) =>
      keepSailing(gps, destination(CASCAIS_BAY, 90, i * 40)),
    );

    const chart = shore.getByRole('group', {name: 'The fleet'});
    const glyph = (sailNumber: string) =>
      chart.locator(`[aria-label^="${sailNumber}"]`);
    const hull = (sailNumber: string) => glyph(sailNumber).locator('path');
    const movesWithin10S = (sailNumber: string) => {
      const places = new Set<string | null>();
      const look = async () =>
        places.add(await glyph(sailNumber).getAttribute('transform')).size;
      return expect
        .poll(look, {timeout: 10_000, intervals: [200]})
        .toBeGreaterThan(3);
    };
    await Promise.all(['POR 1', 'POR 2'].map(movesWithin10S));
    await expect(screenOf(phones[1])).toContainText(
      'Sending your position to Race 1',
    );
    const fleetColor = await hull('POR 2').getAttribute('fill');

    await stops[1]();
    const stoppedAt = Date.now() - LEAP_MS;
    await phones[1].close();
    process.kill(server.pid, 'SIGUSR2');
    await expect(standing(shore, 'POR 2')).toContainText('No signal');
    // Its last position left up to 5 s before it stopped.
    expect(Date.now() - stoppedAt).toBeGreaterThan(22_000);
    await expect(glyph('POR 2')).toHaveAttribute(
      'aria-label',
      'POR 2, no signal',
    );
    await expect(hull('POR 2')).not.toHaveAttribute('fill', `${fleetColor}`);
    await expect(standing(shore, 'POR 1')).toContainText('To mark 1');
    await stops[0]();
  },
);

test('an officer creates a club and an event, lays its course and accepts a boat', async ({
  server,
  page,
}) => {
  const officer = await signUp(server.url, 'Officer');
  await createBoat(officer, 'POR 7');
  const gps = await simulateGps(page);
  await openSignedIn(page, officer, 'clubs');
  await button(topBar(page), 'Create a club').click();
  await page.getByLabel('Club name').fill('Example Dinghy Club');
  await button(page, 'Save').click();
  await button(topBar(page), 'Create event').click();
  await page.getByLabel('Event name').fill('Evening race');
  await button(page, /^Date/).click();
  await answer(page, 'Next month');
  await button(page.getByRole('dialog'), / 15 /).click();
  await page.getByLabel('Start time').fill('18h30');

  await button(page, /Set the course/).click();
  await gps.at(CASCAIS_BAY);
  await button(page, 'At my position').click();
  await button(page, 'OK').click();
  await expect(screenOf(page)).toContainText('Place every buoy');
  const chart = screenOf(page).getByRole('group', {name: 'Course'});
  await chart.click({position: {x: 300, y: 170}});
  await button(page, 'Add mark').click();
  await chart.click({position: {x: 240, y: 40}});
  await button(page, 'OK').click();
  await expect(screenOf(page)).toContainText('Start line, 1 mark');
  await button(page, 'Save').click();
  await expect(screenOf(page)).toContainText(/ 15 \w+ \d{4}, 18:30/);

  await button(page, 'Register').click();
  await page.getByRole('radio', {name: /POR 7/}).click();
  await expect(screenOf(page)).toContainText('Waiting to be accepted');
  await button(page, /Registrations/).click();
  await button(page, 'Accept Boat POR 7').click();
  await expect(screenOf(page)).toContainText('Accepted');
});

test('a race is sailed, saved with its start, published and replayed', async ({
  server,
  page,
}) => {
  const [sailor, untracked] = [
    await signUp(server.url),
    await signUp(server.url),
  ];
  const path = await liveRace(
    sailor,
    [sailor, untracked],
    new Date(Date.now() + 60_000).toISOString(),
  );
  const gps = await joinAsBoat(page, sailor, path);
  await expect(async () => {
    await gps.at(north(-200));
    await expect(screenOf(page)).toContainText('Sending your position', {
      timeout: 2000,
    });
  }).toPass();
  // In steps, since the server's answers are what tells the phone that it is still connected.
  let from = north(-200);
  for (let step = 0; step < 19; step++) {
    from = await gps.sail({
      from,
      cogDeg: step < 11 ? 0 : 180,
      sogKn: 6,
      seconds: 15,
    });
  }
  // This clock outruns the server's answers, so the phone may be reconnecting as it crosses.
  await expect(async () => {
    from = await gps.sail({from, cogDeg: 180, sogKn: 6, seconds: 2});
    await expect(page.getByRole('alert')).toContainText('You have finished', {
      timeout: 1500,
    });
  }).toPass();
  await expect(screenOf(page)).not.toContainText('Sending your position');

  await button(page, /Publish results/).click();
  await expect(
    page.getByRole('group', {name: /POR 1/}).getByLabel('Elapsed time'),
  ).toHaveValue(/^\d:\d\d$/);
  const second = page.getByRole('group', {name: /POR 2/});
  await expect(second).toContainText('Not tracked');
  await button(second, /^Code/).click();
  await page.getByRole('radio', {name: /DNS/}).click();
  await button(page, 'Publish').click();
  await button(page, /Results/).click();
  await expect(screenOf(page).getByRole('listitem')).toHaveText([
    /^1POR 1/,
    /^3POR 2.*DNS$/,
  ]);

  await page.goBack();
  await button(page, /Replay/).click();
  await button(page, 'Replay speed: 10×').click();
  await expect(screenOf(page)).toContainText('Official results');

  await page.getByRole('tab', {name: 'Sail'}).click();
  await button(page, 'Stop').click();
  await expect(button(page, 'Event: Race 1')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(
      async () =>
        (await sailor.call<{sails: {starts: unknown[]}[]}>('GET', '/me/sails'))
          .sails[0]?.starts,
    )
    .toMatchObject([{line: COURSE.startLine}]);
});

test('an officer ties two boats, the tie outlasts a correction, and the link is shared', async ({
  server,
  page,
}) => {
  const officer = await signUp(server.url);
  const path = await liveRace(
    officer,
    [officer, officer, officer],
    new Date().toISOString(),
  );
  const shared: unknown[] = [];
  await page.exposeFunction('share', (data: unknown) => shared.push(data));
  await page.addInitScript('navigator.share = data => share(data)');
  await openSignedIn(page, officer, path);
  const boat = (n: number) => page.getByRole('group', {name: `POR ${n}`});

  await button(page, /Publish results/).click();
  await button(boat(2), 'Place: 2').click();
  await page.getByRole('radio', {name: /Tied with the boat above/}).click();
  await button(page, 'Publish').click();
  await button(page, /Correct results/).click();
  await expect(button(boat(2), 'Place: =1')).toBeVisible();
  await boat(3).getByLabel('Elapsed time').fill('42:10');
  await button(page, 'Publish').click();
  await expect
    .poll(() => officer.call('GET', `/${path}/results`))
    .toMatchObject({
      results: [{place: 1}, {place: 1}, {place: 3, elapsedS: 2530}],
    });

  await button(page, 'Share the link').click();
  await expect.poll(() => shared).toEqual([{url: `${server.url}/app/${path}`}]);
});

test('an event compares the saved sails that the viewer may see', async ({
  server,
  page,
}) => {
  const sailors = await Promise.all([0, 1, 2].map(() => signUp(server.url)));
  const raced = sailors.map((_, sailor) => simulateRegatta({seed: 3, sailor}));
  const path = await liveRace(sailors[0], sailors, raced[0].starts[0].gunAt);
  for (const [i, sailor] of sailors.entries()) {
    const {items} = await sailor.call<{items: {id: string}[]}>('GET', '/boats');
    await sailor.call('PUT', `/sails/${randomUUID()}`, {
      title: 'Race',
      visibility: i === 1 ? 'public' : 'private',
      track: raced[i].track,
      boatId: items[0].id,
      eventId: path.split('/')[1],
    });
  }

  await openSignedIn(page, sailors[0], `${path}/replay`);
  await expect(button(page, 'Boat: POR 1')).toBeVisible();
  await expect(button(page, 'Compared with: POR 2')).toBeVisible();
  await expect(screenOf(page)).toContainText('Leg by leg');
  await expect(screenOf(page)).not.toContainText('POR 3');
});
