import type {AnalysedSail, Start} from '@sailtrack/core/analysis';
import {debriefRaces} from '@sailtrack/core/debrief';
import type {Track} from '@sailtrack/core/track';
import {type FC, type ReactNode, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FleetNews} from '../../components/fleet/useCompany';
import {raceMarks} from '../../components/sails/raceMarks';
import {useText} from '../../locale/text';
import type {SailEntry} from '../../store/sails';
import type {Playhead} from '../../ui/charts/playhead';
import {StageLayout, useStageShape} from '../../ui/charts/StageLayout';
import type {TimeMark} from '../../ui/charts/TimeMarks';
import {IconButton} from '../../ui/IconButton';
import {Breakdown} from './Breakdown';
import {Deck} from './Deck';
import {messages} from './messages';
import {LegChips, RaceTabs} from './PartChips';
import type {Reading} from './reading';
import {SailChart} from './SailChart';
import {Summary} from './Summary';
import {type GoTo, useFocus} from './useFocus';
import {useTraces} from './useTraces';
import {useWindQuestion} from './useWindQuestion';
import {PickedWind, WindQuestion} from './WindQuestion';

interface SailStudyProps {
  analysed: AnalysedSail;
  /** Only of my own sail. */
  entry: SailEntry | null;
  news: FleetNews;
  starts: Start[];
  hidden: Track;
  /** The time to open at. */
  at?: string;
  /** More for the time axis, beside the guns and roundings. Keep the array the same. */
  pins?: TimeMark[];
  onReplay?: (from: {
    analysed: AnalysedSail;
    race?: number;
    atMs?: number;
  }) => void;
  /** Above the verdict, between it and the figures, and at the end. */
  heading: ReactNode;
  renderAbout: (moment: {playhead: Playhead; goTo: GoTo}) => ReactNode;
  foot: ReactNode;
}

const sheet = StyleSheet.create({apart: {marginTop: 16}});

/** The chart, its scrubber and all that was found in a sail. */
export const SailStudy: FC<SailStudyProps> = ({
  analysed,
  entry,
  news,
  starts,
  hidden,
  at,
  pins,
  onReplay,
  heading,
  renderAbout,
  foot,
}) => {
  const text = useText();
  const stacked = useStageShape() === 'stacked';
  const [enlarged, setEnlarged] = useState(false);
  const {
    analysed: whole,
    question,
    askAgain,
  } = useWindQuestion(analysed, entry);
  const {stage, showAll, ...view} = useFocus(
    whole,
    Date.parse(at ?? '') || null,
  );
  const {part, study, playhead, focus, choose, goTo} = view;
  const traces = useTraces(study);
  const marks = useMemo(
    () => [...(pins ?? []), ...raceMarks(study.analysed.races)],
    [pins, study],
  );
  const races = useMemo(
    () => debriefRaces(whole, news.standings),
    [whole, news.standings],
  );
  const reading: Reading = {
    races,
    news,
    ...view,
    whole,
    ownId: entry?.id ?? null,
    traces,
    marks,
  };
  const chips = {races: whole.races, part, onChange: choose};

  // A race that has not been scrubbed plays from its approach, and not from the gun.
  const replayFrom = () => {
    const t = playhead.get();
    const unmoved =
      part.leg === 'start' ||
      (part.leg === undefined && t === study.range.fromMs);
    return {analysed: whole, race: part.race, atMs: unmoved ? undefined : t};
  };

  return (
    <StageLayout
      ref={stage}
      enlarged={enlarged}
      tabs={whole.races.length > 0 && <RaceTabs {...chips} />}
      chips={part.race !== undefined && <LegChips {...chips} />}
      chart={
        <SailChart
          {...{whole, starts, part, study, hidden, playhead, focus, question}}
          commented={!!pins?.length}
          onShowAll={showAll}
          button={
            stacked && (
              <IconButton
                floating
                icon={enlarged ? 'arrow-collapse' : 'arrow-expand'}
                label={text(enlarged ? messages.shrink : messages.enlarge)}
                onPress={() => setEnlarged(!enlarged)}
              />
            )
          }
        />
      }
      deck={
        <Deck
          {...{study, traces, marks, playhead}}
          onReplay={onReplay && (() => onReplay(replayFrom()))}
        />
      }>
      {question && <WindQuestion question={question} />}
      {askAgain && <PickedWind askAgain={askAgain} />}
      {heading}
      <Summary {...reading} />
      {part.leg === undefined && (
        <View style={sheet.apart}>{renderAbout({playhead, goTo})}</View>
      )}
      <Breakdown key={`${part.race} ${part.leg}`} {...reading} />
      {part.leg === undefined && <View style={sheet.apart}>{foot}</View>}
    </StageLayout>
  );
};
