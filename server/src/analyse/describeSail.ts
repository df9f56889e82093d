import {type AnalysedSail, windQuestion} from '@sailtrack/core/analysis';
import {
  aboutStart,
  debriefOf,
  debriefRaces,
  type Finding,
  FINDING_TEXTS,
  findingValues,
} from '@sailtrack/core/debrief';
import {clockOf} from './clock';
import {describeRace} from './describeRace';
import {inEnglish} from './english';
import {FORMATS} from './formats';
import {polarTable, sidesTable} from './tables';

const summary = (sail: AnalysedSail, began: string): string[] => [
  `${began}, ${FORMATS.duration(sail.durationS)}`,
  `${FORMATS.distance(sail.distanceNm)}, top speed ${FORMATS.speed(sail.maxSogKn)}`,
];

const askForWind = (sail: AnalysedSail, said: Finding[]): string[] => {
  const degs = windQuestion(sail)
    ?.choices.map(({answerDeg}) => answerDeg)
    .sort((a, b) => a - b);
  if (degs) {
    const choices = degs.map(FORMATS.direction).join(' or ');
    return [`Did it blow from roughly ${choices}? Say with --wind-near DEG.`];
  }
  return said.some(({id}) => id === 'noBeat')
    ? ['Give the wind with --wind DEG.']
    : [];
};

/** The sail in sailor's words. */
export const describeSail = (
  title: string | null,
  sail: AnalysedSail,
): string => {
  const {began, time} = clockOf(sail);
  const sentence = (finding: Finding) =>
    inEnglish(
      FINDING_TEXTS[finding.id],
      findingValues(finding, {...FORMATS, time}),
    );
  const {sailing, wind, sides, figures} = debriefOf(sail);
  const races = debriefRaces(sail).flatMap((race, i) =>
    describeRace(race, i + 1, sentence, time),
  );
  return [
    [title ?? 'Sail', ...summary(sail, began)],
    ...races,
    [
      ...(races.length > 0 ? ['The whole day'] : []),
      // The summary has the distance.
      ...sailing.filter(({id}) => id !== 'distance').map(sentence),
      ...askForWind(sail, sailing),
    ],
    // A lone start is among the findings.
    (sail.starts.length > 1 ? sail.starts : []).map(
      start =>
        `Gun at ${time(Date.parse(start.gunAt))}. ${sentence(aboutStart(start)[0])}`,
    ),
    wind.map(sentence),
    [...sidesTable(figures), ...sides.map(sentence)],
    polarTable(sail),
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
};
