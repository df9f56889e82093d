import type {Page} from '@playwright/test';
import {destination, type LatLon, MPS_PER_KN} from '@sailtrack/core/geo';
import {SECOND_MS} from '@sailtrack/core/time';
import type {Fix, Track} from '@sailtrack/core/track';

type Position = LatLon & Partial<Fix>;

interface Course {
  from: LatLon;
  cogDeg: number;
  sogKn: number;
  seconds: number;
}

type Watcher = (position: unknown) => void;

declare global {
  interface Window {
    gpsWatchers: Map<number, Watcher>;
  }
}

/** Chromium's own override stamps each position with the real time, so an hour would take an hour. */
const replaceReceiver = () => {
  let lastId = 0;
  window.gpsWatchers = new Map();
  navigator.geolocation.watchPosition = watcher => {
    window.gpsWatchers.set(++lastId, watcher as Watcher);
    return lastId;
  };
  navigator.geolocation.clearWatch = id => window.gpsWatchers.delete(id);
};

const positionOf = (fix: Fix) => ({
  timestamp: fix.t,
  coords: {
    latitude: fix.lat,
    longitude: fix.lon,
    accuracy: fix.accuracyM,
    speed: fix.sogKn === null ? null : fix.sogKn * MPS_PER_KN,
    heading: fix.cogDeg,
  },
});

/**
 * Allows location and lets the test be the GPS. Call it before the page loads. Each method waits
 * until the app is listening, and winds the page's clock on when the fixes run ahead of it.
 */
export const simulateGps = async (page: Page) => {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(replaceReceiver);
  let lastT = 0;

  /** The time of the next fix: now, or a second after the last. */
  const nextT = async () => {
    await page.waitForFunction(() => window.gpsWatchers.size > 0);
    return Math.max(await page.evaluate(() => Date.now()), lastT + SECOND_MS);
  };

  const send = async (fixes: Fix[]) => {
    lastT = fixes[fixes.length - 1].t;
    if (lastT > (await page.evaluate(() => Date.now())) + SECOND_MS) {
      await page.clock.setSystemTime(lastT);
    }
    await page.evaluate(positions => {
      for (const position of positions) {
        window.gpsWatchers.forEach(watcher => watcher(position));
      }
    }, fixes.map(positionOf));
  };

  return {
    /** One fix. */
    at: async (position: Position) =>
      send([
        {t: await nextT(), sogKn: 0, cogDeg: null, accuracyM: 4, ...position},
      ]),

    /** A straight line, a fix a second. Gives where it ends. */
    sail: async ({from, cogDeg, sogKn, seconds}: Course) => {
      const t = await nextT();
      const after = (s: number) =>
        destination(from, cogDeg, sogKn * MPS_PER_KN * s);
      await send(
        Array.from({length: seconds + 1}, (_, s) => ({
          t: t + s * SECOND_MS,
          ...after(s),
          sogKn,
          cogDeg,
          accuracyM: 4,
        })),
      );
      return after(seconds);
    },

    /** A whole track, moved in time so that it starts now. */
    play: async (track: Track) => {
      const shiftMs = (await nextT()) - track[0].t[0];
      await send(
        track.flatMap(segment =>
          segment.t.map((t, i) => ({
            t: t + shiftMs,
            lat: segment.lat[i],
            lon: segment.lon[i],
            sogKn: segment.sogKn[i],
            cogDeg: segment.cogDeg[i],
            accuracyM: segment.accuracyM[i] ?? 4,
          })),
        ),
      );
    },
  };
};
