import type {RaceEvent} from '@sailtrack/core/api/events';
import type {RaceReplay} from '@sailtrack/core/api/live';
import type {Fleet} from '@sailtrack/core/fleet';
import {MINUTE_MS} from '@sailtrack/core/time';
import {
  type FC,
  type ReactNode,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import {recordedOf, usePlayback} from '../../components/replay/usePlayback';
import {raceName} from '../../components/sails/raceNames';
import {useText} from '../../locale/text';
import type {Entry} from '../../services/fleet';
import {clampTo, type TimeRange, usePlayhead} from '../../ui/charts/playhead';
import {
  type StageHandle,
  StageLayout,
  useStageShape,
} from '../../ui/charts/StageLayout';
import {ChipBar} from '../../ui/ChipBar';
import {IconButton} from '../../ui/IconButton';
import {messages as sailMessages} from '../sail-detail/messages';
import {CompareChart} from './CompareChart';
import {Deck} from './Deck';
import {EventStandings} from './EventStandings';
import {FleetOrder} from './FleetOrder';
import {PairBar} from './PairBar';
import {Reading} from './Reading';
import {type Picks, type Scene, sceneOf} from './scene';
import {useBoats} from './useBoats';

interface ComparisonProps {
  fleet: Fleet;
  entries: Entry[];
  replay?: RaceReplay;
  /** At the top of what there is to read. */
  children: ReactNode;
}

const openingMoment = ({range, duel, pair}: Scene, event?: RaceEvent) => {
  const preStartT = Date.parse(event?.startsAt ?? '') - MINUTE_MS;
  const bothOutT = Math.max(
    ...[pair?.boat, pair?.rival].map(boat => boat?.sail.track[0].t[0] ?? 0),
  );
  return clampTo(
    range,
    preStartT < range.toMs ? preStartT : (duel?.race.gunT ?? bothOutT),
  );
};

/** All the boats on one chart, and why one of them was ahead of another. */
export const Comparison: FC<ComparisonProps> = ({
  fleet,
  entries,
  replay,
  children,
}) => {
  const text = useText();
  const shape = useStageShape();
  const stage = useRef<StageHandle>(null);
  const [picks, setPicks] = useState<Picks>({});
  const [evidence, setEvidence] = useState<TimeRange[] | null>(null);
  const [followedId, setFollowedId] = useState<string | null>(null);
  const [enlarged, setEnlarged] = useState(false);
  const event = replay?.event;
  // Whoever opens an event with no boat in it came for the standings.
  const isWatching = !!event && !entries[0].isMine;
  const scene = useMemo(
    () => sceneOf(fleet, entries, picks, event),
    [fleet, entries, picks, event],
  );
  const {races, raceIndex, range, pair} = scene;
  const boats = useBoats(scene, followedId);

  const playhead = usePlayhead(openingMoment(scene, event));
  const recorded = useMemo(
    () => recordedOf(scene.boats.flatMap(({track}) => track)).spans,
    [scene],
  );
  const playback = usePlayback(playhead, range, recorded, !!event);

  const pick = (picked: Picks) => {
    const next = {...picks, ...picked};
    setPicks(next);
    setEvidence(null);
    if ('race' in picked) {
      setFollowedId(null);
      playhead.set(openingMoment(sceneOf(fleet, entries, next, event)));
      stage.current?.toTop();
    }
  };

  const show = useCallback(
    (stretches: TimeRange[]) => {
      setEvidence(shown => (shown === stretches ? null : stretches));
      setFollowedId(null);
      playhead.set(stretches[0].fromMs);
      stage.current?.showChart();
    },
    [playhead],
  );

  const follow = useCallback((boatId: string | null) => {
    setFollowedId(boatId);
    stage.current?.showChart();
  }, []);
  const listed = {boats, playhead, followedId, onFollow: follow};
  const list = replay?.boats.some(({track}) => track.length > 0) ? (
    <EventStandings {...listed} replay={replay} endT={range.toMs} />
  ) : (
    <FleetOrder {...listed} scene={scene} />
  );

  return (
    <StageLayout
      ref={stage}
      enlarged={enlarged}
      tabs={
        !event &&
        races.length > 0 && (
          <ChipBar
            tabs
            label={text(sailMessages.races)}
            choices={[
              {value: null, label: text(sailMessages.day)},
              ...races.map((_, value) => ({
                value,
                label: raceName(text, value),
              })),
            ]}
            value={raceIndex}
            onChange={race => pick({race})}
          />
        )
      }
      chips={pair && <PairBar scene={scene} pair={pair} onPick={pick} />}
      chart={
        <CompareChart
          {...{scene, boats, playhead, evidence, followedId}}
          wind={fleet.wind?.sure ? fleet.wind : null}
          event={event}
          onFollow={setFollowedId}
          onShowAll={() => setEvidence(null)}
          button={
            shape === 'stacked' && (
              <IconButton
                floating
                icon={enlarged ? 'arrow-collapse' : 'arrow-expand'}
                label={text(sailMessages[enlarged ? 'shrink' : 'enlarge'])}
                onPress={() => setEnlarged(!enlarged)}
              />
            )
          }
        />
      }
      deck={<Deck {...{scene, playhead, playback}} />}>
      {children}
      {isWatching && list}
      {fleet.wind?.sure && pair && (
        <Reading scene={scene} pair={pair} shown={evidence} onShow={show} />
      )}
      {!isWatching && list}
    </StageLayout>
  );
};
