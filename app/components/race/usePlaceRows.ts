import type {RaceEvent} from '@sailtrack/core/api/events';
import type {LiveStanding} from '@sailtrack/core/api/live';
import type {Result} from '@sailtrack/core/api/results';
import {courseLeftM, elapsedSince, layoutAt} from '@sailtrack/core/race';
import {joinFacts, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useChartColors} from '../../theme/chartColors';
import {messages} from './messages';
import type {PlaceRowProps} from './PlaceRow';

export type Place = PlaceRowProps;

export interface BoatState {
  /** Its place in the list of the fleet. */
  index: number;
  sailNumber: string;
  lat: number | null;
  lon: number | null;
  sogKn: number | null;
  noSignal: boolean;
  positionPrivate?: boolean;
}

/** By the order of entry, which is the server's, live and in replay. */
export const fleetColor = (palette: readonly string[], index: number): string =>
  palette[index % palette.length];

export const indexFleet = <Boat extends {boatId: string}>(boats: Boat[]) =>
  new Map(boats.map((boat, index) => [boat.boatId, {...boat, index}]));

/** Puts standings and results into words. */
export const usePlaceRows = () => {
  const text = useText();
  const format = useFormat();
  const colors = useChartColors();

  const whereabouts = (
    event: RaceEvent,
    standing: LiveStanding,
    boat: BoatState,
  ) => {
    const {marksRounded, finishedAt, retired} = standing;
    if (retired || finishedAt) {
      return text(retired ? messages.retired : messages.finished);
    }
    if (boat.noSignal || boat.positionPrivate) {
      return text(boat.noSignal ? messages.noSignal : messages.positionPrivate);
    }
    return marksRounded < layoutAt(event, Infinity).marks.length
      ? text(messages.toMark, {number: marksRounded + 1})
      : text(messages.toFinish);
  };

  return {
    /** A boat under way is so far behind the first that is, along the course. */
    ofStandings: (
      event: RaceEvent,
      standings: LiveStanding[],
      boats: Map<string, BoatState>,
    ): Place[] => {
      const layout = layoutAt(event, Infinity);
      let leadersLeftM: number | undefined;
      return standings.flatMap(standing => {
        const {boatId, place, marksRounded, finishedAt, retired} = standing;
        const boat = boats.get(boatId);
        if (!boat) {
          return [];
        }
        const {lat, lon, sogKn} = boat;
        const muted = retired || (boat.noSignal && !finishedAt);
        const speed = muted || sogKn === null ? undefined : format.speed(sogKn);
        let gap = '';
        if (!muted && !finishedAt && lat !== null && lon !== null) {
          const leftM = courseLeftM(layout, marksRounded, {lat, lon});
          if (leadersLeftM !== undefined && leftM > leadersLeftM) {
            const distance = format.metres(leftM - leadersLeftM);
            gap = text(messages.behind, {distance});
          }
          leadersLeftM ??= leftM;
        }
        return {
          boatId,
          place,
          muted,
          name: boat.sailNumber || text(messages.unnumbered),
          detail: joinFacts(whereabouts(event, standing, boat), gap),
          figure: finishedAt
            ? format.clock(elapsedSince(event.startsAt, finishedAt))
            : speed,
          color: muted ? colors.noSignal : fleetColor(colors.fleet, boat.index),
        };
      });
    },
    ofResult: ({sailNumber, boatName, elapsedS, ...result}: Result): Place => ({
      boatId: result.boatId,
      place: result.place,
      muted: !!result.code,
      name: sailNumber || boatName || text(messages.formerEntry),
      detail: joinFacts(sailNumber && boatName, result.ownerName),
      figure: result.code ?? (elapsedS ? format.clock(elapsedS) : undefined),
    }),
  };
};
