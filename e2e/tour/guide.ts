import type {Locator, Page} from '@playwright/test';
import {topBar} from '../support/app';
import {simulateGps} from '../support/gps';

export interface Stop {
  /** Its name in app/shell/screens.ts. */
  screen: string;
  /** The screen and, where it is visited more than once, the state that it is in. */
  name: string;
}

export interface TourOptions {
  night: boolean;
  /** Called at each stop, once it has loaded. */
  visit: (stop: Stop) => Promise<unknown>;
  /** For a browser in another language: what an English label may read there. */
  inLanguage?: (english: string) => string[];
}

/** As if chosen on an earlier launch, so that the very first screen has the theme too. */
const presetNightMode = (nightMode: string) => {
  localStorage['persist:settings'] ??= JSON.stringify({
    preferences: JSON.stringify({
      language: null,
      units: 'nautical',
      nightMode,
      startAssistEnabled: false,
      bowOffsetM: 0,
    }),
    _persist: JSON.stringify({version: 1}),
  });
};

const startingWith = (labels: string[]) => {
  const escaped = labels.map(label => label.replace(/[.?()]/g, '\\$&'));
  return new RegExp(`^(${escaped.join('|')})(?![a-z])`);
};

/** The few things that a sailor does on the tour. Call it before the page loads. */
export const createGuide = async (
  page: Page,
  {night, visit, inLanguage = english => [english]}: TourOptions,
) => {
  await page.addInitScript(presetNightMode, night ? 'on' : 'off');
  const gps = await simulateGps(page);

  const shown = page.locator('.screen:not(.covered)');
  const find = (
    role: Parameters<Page['getByRole']>[0],
    english: string,
    scope: Page | Locator = page,
  ) => scope.getByRole(role, {name: startingWith(inLanguage(english))}).first();
  const tap = (english: string) => find('button', english, shown).click();

  const stop = async (screen: string, state?: string) => {
    await shown.and(page.locator(`[data-screen=${screen}]`)).waitFor();
    await shown.getByRole('progressbar').first().waitFor({state: 'hidden'});
    await visit({screen, name: state ? `${screen}, ${state}` : screen});
  };

  const back = async () => {
    const leaving = await shown.elementHandle();
    await topBar(page).getByRole('button').first().click();
    await leaving!.waitForElementState('hidden');
  };

  return {
    page,
    gps,
    find,
    tap,
    stop,
    back,
    tab: (english: string) => find('tab', english).click(),
    answer: (english: string) =>
      find('button', english, page.getByRole('dialog')).click(),
    /** Taps a button, stops at the screen that it opens, goes `further` from there and comes back. */
    detour: async (
      english: string,
      screen: string,
      further?: () => Promise<unknown>,
    ) => {
      await tap(english);
      await stop(screen);
      await further?.();
      await back();
    },
  };
};

export type Guide = Awaited<ReturnType<typeof createGuide>>;
