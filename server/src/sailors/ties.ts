import {type Tie, TIES} from '@sailtrack/core/api/social';
import {type RawBuilder, sql} from 'kysely';
import {isAboard, notHeld} from '../access';

// Each query lists sailors whom the viewer can already see listed: in a crew, among an event's
// entries, or among the follows on a profile.

/** So that following thousands costs no more than following these. */
const FRIENDS_ASKED = 50;

const crewmates = (viewerId: string) => sql`
  select "ownerId" as id from boats where ${isAboard(viewerId)}
  union all
  select "userId" from crew join boats on boats.id = crew."boatId" where ${isAboard(viewerId)}`;

const rivals = (viewerId: string, hasBegun: boolean) => sql`
  select theirs."ownerId" as id
  from boats
  join registrations as mine on mine."boatId" = boats.id and mine.status = 'accepted'
  join events on events.id = mine."eventId"
  join registrations as entry on entry."eventId" = events.id and entry.status = 'accepted'
  join boats as theirs on theirs.id = entry."boatId"
  where ${isAboard(viewerId)}
    and events.status ${sql.raw(hasBegun ? '!=' : '=')} 'scheduled'
    and not exists (select 1 from crew
      where crew."boatId" = boats.id and crew."userId" = ${viewerId} and crew."addedAt" > events."startsAt")`;

const friendsOfFriends = (viewerId: string) => sql`
  select "followeeId" as id from follows
  where status = 'accepted' and "followerId" in (
    select "followeeId" from follows as friends
    where friends."followerId" = ${viewerId} and friends.status = 'accepted' and ${notHeld('friends.followeeId')}
    order by friends."createdAt" desc, friends."followeeId"
    limit ${sql.lit(FRIENDS_ASKED)})`;

const TIED: Record<Tie, (viewerId: string) => RawBuilder<unknown>> = {
  crew: crewmates,
  raced: viewerId => rivals(viewerId, true),
  entered: viewerId => rivals(viewerId, false),
  friendOfFriend: friendsOfFriends,
};

/** A table of the sailors tied to the viewer, each with the place of the closest tie in `TIES`. */
export const tiesOf = (viewerId: string) =>
  sql<{id: string; closeness: number}>`(
    select id, min(closeness) as closeness from (${sql.join(
      TIES.map(
        (tie, closeness) =>
          sql`select id, ${sql.lit(closeness)} as closeness from (${TIED[tie](viewerId)}) as tied`,
      ),
      sql` union all `,
    )}) as every group by id)`.as('ties');
