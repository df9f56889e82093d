import type {RaceEvent} from '@sailtrack/core/api/events';
import type {LiveStanding} from '@sailtrack/core/api/live';
import type {Result} from '@sailtrack/core/api/results';
import {elapsedSince, layoutAt} from '@sailtrack/core/race';
import {joinFacts, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useChartColors} from '../../theme/chartColors';
import {messages} from './messages';
import type {PlaceRowProps} from './PlaceRow';

export type Place = PlaceRowProps & {boatId: string};

export interface BoatState {
  /** Its place in the list of the fleet. */
  index: number;
  sailNumber: string;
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
    ofStanding: (
      event: RaceEvent,
      standing: LiveStanding,
      boat: BoatState,
    ): Place => {
      const {boatId, place, finishedAt, retired} = standing;
      const muted = retired || (boat.noSignal && !finishedAt);
      const speed =
        muted || boat.sogKn === null ? undefined : format.speed(boat.sogKn);
      return {
        boatId,
        place,
        muted,
        name: boat.sailNumber || text(messages.unnumbered),
        detail: whereabouts(event, standing, boat),
        figure: finishedAt
          ? format.clock(elapsedSince(event.startsAt, finishedAt))
          : speed,
        color: muted ? colors.noSignal : fleetColor(colors.fleet, boat.index),
      };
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
