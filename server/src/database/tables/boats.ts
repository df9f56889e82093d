import type {Generated} from 'kysely';

export interface BoatTables {
  boats: {
    id: string;
    ownerId: string;
    name: string;
    className: string;
    sailNumber: string;
    /** The class and the sail number, folded. */
    searchCodes: string;
    photoId: string | null;
    changeTimes: Generated<string>;
    createdAt: string;
  };
  crew: {boatId: string; userId: string; addedAt: string};
  /**
   * What cuts a sail that is uploaded after the crew place has ended. It outlives the boat and its
   * owner's account, so it names neither: `boatHash` is the SHA-256 of the boat's id.
   */
  crewCircles: {userId: string; boatHash: string; circles: string};
}
