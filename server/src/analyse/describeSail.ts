import {
  type Analysis,
  FINDING_TEXTS,
  type FindingFormats,
  findings,
  findingValues,
  sailFigures,
  type SailReport,
} from '@sailtrack/core/analysis';
import {inEnglish} from './english';

const FORMATS: FindingFormats = {
  metres: metres => `${Math.round(metres)} m`,
  nauticalMiles: nm => `${nm.toFixed(2)} nm`,
  knots: kn => `${kn.toFixed(1)} kn`,
  time: iso => new Date(iso).toLocaleTimeString('en-GB', {timeStyle: 'short'}),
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

const summary = (report: SailReport): string[] => {
  const {wind} = report.analysis;
  const began = new Date(report.startedAt).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'long',
  });
  const lines = [
    `${began}, ${spanOf(report.durationS)}`,
    `${FORMATS.nauticalMiles(report.distanceNm)}, top speed ${FORMATS.knots(report.maxSogKn)}`,
  ];
  const source = wind?.source === 'entered' ? 'as entered' : 'from the track';
  return wind
    ? [...lines, `Wind ${Math.round(wind.fromDeg) % 360}°, ${source}`]
    : lines;
};

const sentences = (report: SailReport): string[] =>
  findings(report).map(finding => {
    const text = inEnglish(
      FINDING_TEXTS[finding.id],
      findingValues(finding, FORMATS),
    );
    return finding.id === 'noBeat' ? `${text} (Use --wind DEG.)` : text;
  });

const sideTable = (analysis: Analysis): string[] => {
  const figures = sailFigures(analysis);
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

/** The report in sailor's words, with times in this computer's zone. */
export const describeSail = (
  title: string | null,
  report: SailReport,
): string =>
  [
    [title ?? 'Sail', ...summary(report)],
    sentences(report),
    sideTable(report.analysis),
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
