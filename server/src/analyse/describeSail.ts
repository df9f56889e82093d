import type {AnalysedSail} from '@sailtrack/core/analysis';
import {
  FINDING_TEXTS,
  type FindingFormats,
  findings,
  findingValues,
  sailFigures,
} from '@sailtrack/core/debrief';
import {inEnglish} from './english';

const FORMATS: FindingFormats = {
  metres: metres => `${Math.round(metres)} m`,
  nauticalMiles: nm => `${nm.toFixed(2)} nm`,
  knots: kn => `${kn.toFixed(1)} kn`,
  time: ms => new Date(ms).toLocaleTimeString('en-GB', {timeStyle: 'short'}),
};

const spanOf = (seconds: number): string => {
  const minutes = Math.round(seconds / 60);
  if (seconds < 60) {
    return `${Math.round(seconds)} s`;
  }
  return minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
};

const summary = (sail: AnalysedSail): string[] => {
  const {wind} = sail;
  const began = new Date(sail.startedAt).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'long',
  });
  const lines = [
    `${began}, ${spanOf(sail.durationS)}`,
    `${FORMATS.nauticalMiles(sail.distanceNm)}, top speed ${FORMATS.knots(sail.maxSogKn)}`,
  ];
  const source = wind?.source === 'entered' ? 'as entered' : 'from the track';
  return wind
    ? [...lines, `Wind ${Math.round(wind.fromDeg) % 360}°, ${source}`]
    : lines;
};

const sentences = (sail: AnalysedSail): string[] =>
  findings(sail).map(finding => {
    const text = inEnglish(
      FINDING_TEXTS[finding.id],
      findingValues(finding, FORMATS),
    );
    return finding.id === 'noBeat' ? `${text} (Use --wind DEG.)` : text;
  });

const sideTable = (sail: AnalysedSail): string[] => {
  const figures = sailFigures(sail);
  const rows = (['upwind', 'downwind'] as const).flatMap(point =>
    (['port', 'starboard'] as const).flatMap(side => {
      const pace = figures[side][point];
      return pace
        ? [
            [
              `${point} on ${side}`,
              spanOf(pace.durationS),
              FORMATS.knots(pace.avgSogKn),
              FORMATS.knots(pace.vmgKn),
              `${Math.round(pace.windAngleDeg)}°`,
            ],
          ]
        : [];
    }),
  );
  return rows.length > 0
    ? [['', 'time', 'speed', 'VMG', 'to wind'], ...rows].map(
        ([name, ...cells]) =>
          name.padEnd(21) + cells.map(cell => cell.padStart(12)).join(''),
      )
    : [];
};

/** The sail in sailor's words, with times in this computer's zone. */
export const describeSail = (
  title: string | null,
  sail: AnalysedSail,
): string =>
  [[title ?? 'Sail', ...summary(sail)], sentences(sail), sideTable(sail)]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
