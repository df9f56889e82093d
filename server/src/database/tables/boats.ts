import type {Generated} from 'kysely';

export interface BoatTables {
  boats: {
    id: string;
    ownerId: string;
    name: string;
    className: string;
    sailNumber: string;
    photoId: string | null;
    changeTimes: Generated<string>;
    createdAt: string;
  };
  crew: {boatId: string; userId: string; addedAt: string};
  /** Outlives the crew place and the boat: a sail uploaded late is still cut by the owner's zone. */
  crewHistory: {userId: string; boatId: string; ownerId: string};
}
