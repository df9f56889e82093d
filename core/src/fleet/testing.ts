import {type Regatta, simulateRegatta} from '../simulator';
import type {Track} from '../track';
import type {WindTold} from '../wind';
import {compareFleet} from './compareFleet';
import {completed} from './steps';
import type {FleetEntry} from './types';

/** The boats are named A, B, C… */
export const fleetOf = (
  boats: (Track | Pick<FleetEntry, 'track' | 'edits'>)[],
  told?: Partial<WindTold>,
) =>
  completed(
    compareFleet(
      boats.map((boat, i) => {
        const name = String.fromCharCode(65 + i);
        return {
          id: name,
          name,
          ...(Array.isArray(boat) ? {track: boat} : boat),
        };
      }),
      told,
    ),
  );

/** Boats of one regatta, each with her own luck and whatever sets her apart. */
export const regatta = (day: Regatta, boats: Regatta[]) =>
  boats.map((boat, sailor) =>
    simulateRegatta({fixIntervalS: 2, sailor, ...day, ...boat}),
  );
