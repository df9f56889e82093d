import type {Finding, LegFigures, RaceDebrief} from '@sailtrack/core/debrief';
import {FORMATS} from './formats';
import {table} from './tables';

const {duration, metres, speed} = FORMATS;

const minutesAndSeconds = (durationS: number) =>
  `${Math.floor(durationS / 60)}:${String(durationS % 60).padStart(2, '0')}`;

const legRow = (leg: LegFigures): string[] => [
  `${leg.kind} ${leg.nth}`,
  minutesAndSeconds(Math.round(leg.durationS)),
  metres(leg.distanceM),
  metres(leg.straightM),
  speed(leg.avgSogKn),
  speed(leg.vmgKn),
  String(leg.tacks + leg.quickTacks || ''),
  String(leg.gybes || ''),
  leg.turns.length > 0 ? `${leg.turnsLossS} s` : '',
  leg.side ?? '',
];

/** Two paragraphs: the verdict, and the legs. */
export const describeRace = (
  {race, legs, verdict}: RaceDebrief,
  number: number,
  sentence: (finding: Finding) => string,
  time: (ms: number) => string,
): string[][] => {
  const {costs, noCosts, unjudged, wentWell, practise, standing} = verdict;
  const gun = `${race.source === 'track' ? 'about ' : ''}${time(race.gun.t)}`;
  return [
    [
      `Race ${number}: gun at ${gun}, ${duration((race.finish.t - race.gun.t) / 1000)}`,
      ...costs.map(({finding}, i) => `${i + 1}. ${sentence(finding)}`),
      ...[noCosts, unjudged, standing].flatMap(note =>
        note ? sentence(note) : [],
      ),
      `Went well. ${sentence(wentWell.finding)}`,
      `To practise. ${sentence(practise.finding)}`,
    ],
    table(
      [
        '',
        'time',
        'sailed',
        'direct',
        'speed',
        'VMG',
        'tacks',
        'gybes',
        'lost',
        'side',
      ],
      legs.map(legRow),
    ),
  ];
};
