import type {Page} from '@playwright/test';
import {sampleSail} from '@sailtrack/core/simulator';
import {MINUTE_MS} from '@sailtrack/core/time';
import {sliceTrack} from '@sailtrack/core/track';
import {pickFiles, trackFile} from '../support/regatta';
import {createGuide, type Guide, type TourOptions} from './guide';

export const signInAsAna = async ({page, find, tap}: Guide) => {
  await find('textbox', 'Email').fill('ana@example.org');
  await page.locator('input[type=password]').fill('example-sailor');
  await tap('Sign in');
  await page.getByRole('tablist').waitFor();
};

const arriving = async (guide: Guide) => {
  const {page, tap, stop, back, detour} = guide;
  await page.goto('/app/reset-password?token=example');
  await stop('Disclaimer');
  await tap('I understand');
  await stop('ResetPassword');
  await back();
  await stop('SignIn');
  await detour('Forgot password?', 'ForgotPassword');
  await signInAsAna(guide);
};

const sails = async ({page, find, tap, stop, detour, answer}: Guide) => {
  const tile = page.getByRole('button', {name: 'Two laps off Cascais'});
  await tile.waitFor();
  await stop('Record');
  await tile.click();
  await stop('SailDetail');
  await tap('Key and colours');
  await stop('SailDetail', 'key');
  await answer('Close');
  await find('radio', 'Beat 2').click();
  await stop('SailDetail', 'leg');
  await find('radio', 'Day').click();
  await stop('SailDetail', 'day');
  await detour('Replay', 'SailReplay');
  await detour('Share photo', 'SharePhoto');
  await detour('Edit', 'EditSail', async () => {
    await detour('Trim the ends', 'PickStretch');
    await detour('Correct the races', 'EditRaces');
    await detour('Add a start', 'EditStart');
    await detour('Correct the date or time', 'SetClock');
  });
  await tap('Delete');
  await stop('SailDetail', 'dialog');
  await answer('Cancel');
};

const compare = async (guide: Guide) => {
  const {page, find, tab, stop, back, detour} = guide;
  await tab('Sail');
  await detour('Compare boats', 'OtherBoats', async () => {
    const names = ['Bruno', 'Inês', 'Marta', 'Tiago', 'Rui', 'Sofia'];
    await pickFiles(
      find('button', 'Pick track files'),
      names.map((name, sailor) => trackFile(name, sailor)),
    );
    await find('radio', 'None of them', page.getByRole('dialog')).click();
    await stop('Compare');
    await back();
    await stop('OtherBoats', 'a day');
    await detour('Name or delete boats', 'NameBoats');
  });
};

const feed = async (guide: Guide) => {
  const {page, find, tab, tap, stop, back, detour, answer} = guide;
  await tab('Feed');
  await stop('Feed');
  await detour('New post', 'Compose');
  await detour('Inbox', 'Inbox', async () => {
    await detour('Notifications', 'NoticeSettings');
    await detour('Ewa Example commented', 'Comments', () =>
      detour('7 cheers', 'Cheerers'),
    );
  });
  await detour('Find sailors', 'SailorSearch', async () => {
    await detour('Greta Example', 'Sailor', async () => {
      await detour('1 follower', 'SailorList');
      await find('radio', 'Posts').click();
      // At night it is covered, and the first tap would only uncover it.
      const cover = find('button', 'Tap to show the photo');
      const photo = find('button', 'Photo 1 of 1');
      await cover.or(photo).waitFor();
      await stop('Sailor', 'posts');
      if (await cover.isVisible()) {
        await cover.click();
      }
      await detour('Photo 1 of 1', 'PhotoViewer');
      await tap('More about this sailor');
      await answer('Report');
      await stop('Report');
      await back();
    });
  });
  await page.getByRole('button', {name: 'Sea breeze in Palma'}).click();
  await stop('SailDetail', 'of a friend');
};

const clubs = async ({find, tab, tap, stop, back, detour}: Guide) => {
  await tab('Clubs');
  await stop('Clubs');
  await detour('Create a club', 'NewClub');
  await tap('Example Yacht Club');
  await stop('Club');
  await detour('Admins', 'ClubAdmins', () =>
    detour('Add an admin', 'AddAdmin'),
  );
  await detour('Race 2', 'Event', async () => {
    await detour('Live race', 'LiveRace');
    await detour('Registrations', 'Registrations');
    await detour('Edit event', 'EditEvent');
    await detour('Race control', 'RaceControl', async () => {
      await detour('Set a new gun', 'NewGun');
      await detour('Move a mark', 'CourseEditor');
    });
  });
  await find('radio', 'Past').click();
  await tap('Race 1');
  await stop('Event', 'official');
  await detour('Replay', 'CompareEvent');
  await detour('Results', 'Results');
  await detour('Correct results', 'EditResults');
  await back();
};

const profile = async ({page, tap, find, tab, stop, detour, answer}: Guide) => {
  await tab('Profile');
  await stop('Profile');
  await detour('Edit profile', 'EditProfile');
  await detour('Register a boat', 'NewBoat');
  await detour('Nortada', 'Boat', async () => {
    await detour('Add crew', 'AddCrew');
    await detour('Checklist', 'Checklist');
  });
  await detour('Settings', 'Settings', async () => {
    await detour('Privacy zones', 'PrivacyZones', () =>
      detour('Home port', 'PrivacyZone'),
    );
    await page.route('**/me', route => route.abort());
    await find('switch', 'Approve new followers').click();
    await detour('Details', 'PrivacyStatus', async () => {
      await page.unroute('**/me');
      await tap('Retry');
    });
    await detour('Export data', 'Export');
    await detour('Delete account', 'DeleteAccount');
    await find('switch', 'Start assistant').click();
    await answer('Turn on');
  });
};

/** A part of the sample race. */
export const raceMinutes = (from: number, to: number) => {
  const {track} = sampleSail();
  const after = (minutes: number) =>
    new Date(track[0].t[0] + minutes * MINUTE_MS).toISOString();
  return sliceTrack(track, {from: after(from), to: after(to)});
};

/** Late, since the simulated GPS winds the page's clock on. */
const onTheWater = async ({gps, tab, tap, stop, detour}: Guide) => {
  await tab('Sail');
  await tap('Record');
  await gps.play(raceMinutes(0, 20));
  await stop('Record', 'recording');
  await tab('Profile');
  await stop('Profile', 'recording');
  await tab('Chart');
  await stop('Chart');
  await detour('Offline charts', 'ChartAreas');
  await detour('Start', 'StartAssistant');
  await tab('Sail');
  await tap('Stop');
  await stop('SaveSail');
};

const afterALaterRelease = async ({page, stop}: Guide) => {
  await page.addInitScript(() => {
    localStorage['persist:racing'] = JSON.stringify({
      _persist: '{"version":99}',
    });
  });
  await page.reload();
  await stop('UpdateNeeded');
};

const LEGS = [
  arriving,
  sails,
  compare,
  feed,
  clubs,
  profile,
  onTheWater,
  afterALaterRelease,
];

/** Walks a first launch through every screen, as the demo server's Ana. */
export const takeTour = async (page: Page, options: TourOptions) => {
  const guide = await createGuide(page, options);
  for (const leg of LEGS) {
    await leg(guide);
  }
};
