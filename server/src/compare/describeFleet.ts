import {debriefOf, FINDING_TEXTS, findingValues} from '@sailtrack/core/debrief';
import {
  aboutFleet,
  aboutGains,
  aboutLineUp,
  aboutStanding,
  type Fleet,
  FLEET_TEXTS,
  type FleetBoat,
  type FleetFinding,
  type FleetRace,
  fleetSentence,
  MIN_FLEET,
  orderAt,
  type Rival,
  sideBySide,
  type Starter,
} from '@sailtrack/core/fleet';
import {MINUTE_MS, SECOND_MS} from '@sailtrack/core/time';
import {clockOf} from '../analyse/clock';
import {inEnglish} from '../analyse/english';
import {FORMATS} from '../analyse/formats';
import {table} from '../analyse/tables';

/** No sentence about a fleet names a time of day. */
export const sentence = (finding: FleetFinding): string =>
  fleetSentence(finding, {...FORMATS, time: String}, (id, values) =>
    inEnglish(FLEET_TEXTS[id], values),
  );

const minutesAndSeconds = (ms: number) => {
  const seconds = Math.round(ms / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};

/** The time of the first boat at each mark, and the others' seconds behind it. */
const gapsTable = (race: FleetRace, order: Starter[]) => {
  const firstT = race.legs.map((_, leg) =>
    Math.min(...order.flatMap(({passages}) => passages[leg]?.endT ?? [])),
  );
  return table(
    ['', ...race.legs],
    order.map(({boat, passages}) => [
      boat.name,
      ...firstT.map((t, leg) => {
        const endT = passages.at(leg)?.endT;
        if (endT === t) {
          return minutesAndSeconds(t - race.gunT);
        }
        return endT ? `+${Math.round((endT - t) / SECOND_MS)} s` : '';
      }),
    ]),
  );
};

/** In a fleet, its middle and the best other boat; among a few, each of them. */
const rivalsOf = (race: FleetRace, others: Starter[]): Rival[] =>
  race.starters.length >= MIN_FLEET ? [race.middle, others[0]] : others;

const aboutRace = (race: FleetRace, first: FleetBoat, against?: FleetBoat) => {
  const order = orderAt(race, Infinity);
  const own = order.find(({boat}) => boat === first);
  if (!own) {
    return [gapsTable(race, order), [`${first.name} was not in this race.`]];
  }
  const others = order.filter(starter => starter !== own);
  const rivals = against
    ? others.filter(({boat}) => boat === against)
    : rivalsOf(race, others);
  return [
    gapsTable(race, order),
    aboutStanding(race, own).map(sentence),
    ...rivals.map(rival => {
      const {legs, overall} = aboutGains(race, own, rival);
      return [
        `${first.name} against ${rival.boat?.name ?? 'the fleet'}`,
        ...[...legs, ...overall].map(finding => `  ${sentence(finding)}`),
      ];
    }),
  ];
};

const aboutLineUps = (first: FleetBoat, other: FleetBoat) => {
  const findings = sideBySide(first.sail, other.sail).map(lineUp =>
    aboutLineUp(first, other, lineUp),
  );
  return [
    `${first.name} and ${other.name}, over the day`,
    ...(findings.length > 0
      ? findings
      : [{id: 'noLineUp', values: {}} as const]
    ).map(finding => `  ${sentence(finding)}`),
  ];
};

const askForWind = ({wind, otherWind}: Fleet) =>
  wind && otherWind
    ? `Did it blow from roughly ${FORMATS.direction(wind.fromDeg)} or ${FORMATS.direction(otherWind.fromDeg)}? Say with --wind-near DEG.`
    : 'Give the wind with --wind DEG.';

/** The day in sailor's words, as the first boat had it. */
export const describeFleet = (fleet: Fleet, against?: FleetBoat): string => {
  const [first, ...others] = fleet.boats;
  const {began, time} = clockOf(first.sail);
  const head = [
    `${fleet.boats.length} boats, ${began}`,
    ...aboutFleet(fleet).map(sentence),
  ];
  if (!fleet.wind?.sure) {
    return [...head, askForWind(fleet)].join('\n');
  }
  const wind = debriefOf(first.sail)
    .wind.filter(({id}) => id.startsWith('wind'))
    .map(finding =>
      inEnglish(
        FINDING_TEXTS[finding.id],
        findingValues(finding, {...FORMATS, time}),
      ),
    );
  const races = fleet.races
    .filter(({starters}) => starters.length > 1)
    .flatMap((race, i) => {
      const about = race.source === 'track' ? 'about ' : '';
      return [
        [
          `Race ${i + 1}: ${race.starters.length} boats, the gun at ${about}${time(Math.round(race.gunT / MINUTE_MS) * MINUTE_MS)}`,
        ],
        ...aboutRace(race, first, against),
      ];
    });
  const few = fleet.boats.length < MIN_FLEET ? others : [];
  const lineUps = (against ? [against] : few).map(other =>
    aboutLineUps(first, other),
  );
  return [head, wind, ...races, ...lineUps]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
};
