import {expect, it} from 'vitest';
import {HOUR_MS, MINUTE_MS} from '../time';
import {isNight} from '.';

const london = {lat: 51.507, lon: -0.128};
const sydney = {lat: -33.868, lon: 151.209};
const tromso = {lat: 69.65, lon: 18.96};

// Almanac times, to the minute.
it.each([
  ['London sunrise', london, '2024-06-21T04:43+01:00', false],
  ['London sunset', london, '2024-06-21T21:22+01:00', true],
  ['Sydney sunrise', sydney, '2024-12-21T05:41+11:00', false],
  ['Sydney sunset', sydney, '2024-12-21T20:06+11:00', true],
])('changes within two minutes of %s', (_, place, time, nightAfter) => {
  expect(isNight(place, Date.parse(time) - 2 * MINUTE_MS)).toBe(!nightAfter);
  expect(isNight(place, Date.parse(time) + 2 * MINUTE_MS)).toBe(nightAfter);
});

it.each([
  ['day', '2024-06-21', false],
  ['night', '2024-12-21', true],
])('holds through polar %s', (_, date, night) => {
  for (let hour = 0; hour < 24; hour++) {
    expect(isNight(tromso, Date.parse(date) + hour * HOUR_MS)).toBe(night);
  }
});
