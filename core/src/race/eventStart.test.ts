import {expect, test} from 'vitest';
import {emptySegment} from '../track';
import {withEventStart} from './eventStart';
import {at, courseOf, GUN} from './testing';

const after = s => new Date(GUN + s * 1000).toISOString();
const sailed = [{...emptySegment(), t: [GUN - 600_000, GUN + 7_200_000]}];
const course = courseOf({});
const pinged = {pin: at(-90, 5), boat: at(90, 5)};

test("the event's gun replaces the sailor's timing of that start, and no other", () => {
  const starts = [
    {gunAt: after(3), line: pinged},
    {gunAt: after(3600), line: pinged},
  ];
  expect(withEventStart(starts, course, sailed)).toEqual([
    {gunAt: after(0), line: course.startLine},
    starts[1],
  ]);
});

test('a line moved afterwards, for the finish, is not the start line', () => {
  const moved = courseOf({
    startLine: pinged,
    earlierLayouts: [{...course, until: after(900)}],
  });
  expect(withEventStart([], moved, sailed)[0].line).toEqual(course.startLine);
});

test('an event with no line gives its gun, to the line that the sailor pinged if any', () => {
  const lineless = courseOf({startLine: null});
  const starts = [{gunAt: after(3), line: pinged}];
  expect(withEventStart([], lineless, sailed)).toEqual([{gunAt: after(0)}]);
  expect(withEventStart(starts, lineless, sailed)).toEqual([
    {gunAt: after(0), line: pinged},
  ]);
});

test('no event, or a gun outside the sail adds nothing', () => {
  for (const other of [undefined, courseOf({startsAt: after(9000)})]) {
    expect(withEventStart([], other, sailed)).toEqual([]);
  }
});
