import type {AnalysedSail} from '@sailtrack/core/analysis';
import type {RaceDebrief} from '@sailtrack/core/debrief';
import type {FleetNews} from '../../components/fleet/useCompany';
import type {Study} from '../../components/sails/useStudy';
import type {Playhead, TimeRange} from '../../ui/charts/playhead';
import type {Trace} from '../../ui/charts/TimeChart';
import type {TimeMark} from '../../ui/charts/TimeMarks';
import type {Part} from './parts';
import type {GoTo, ShowEvidence} from './useFocus';

/** What the page under the chart reads from, and how it moves the chart. */
export interface Reading {
  whole: AnalysedSail;
  /** The sail's id, if it is mine to edit. */
  ownId: string | null;
  races: RaceDebrief[];
  news: FleetNews;
  part: Part;
  study: Study;
  traces: Trace[];
  marks: TimeMark[];
  playhead: Playhead;
  focus: TimeRange[] | null;
  choose: (part: Part) => void;
  goTo: GoTo;
  showEvidence: ShowEvidence;
}

export interface RaceProps {
  reading: Reading;
  debrief: RaceDebrief;
}
