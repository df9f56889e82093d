import type {Session, User} from '@sailtrack/core/api/accounts';
import type {Boat, ChecklistItem, CrewMember} from '@sailtrack/core/api/boats';
import type {Club, ClubPage} from '@sailtrack/core/api/clubs';
import type {Comment, SailComments} from '@sailtrack/core/api/comments';
import type {Page} from '@sailtrack/core/api/common';
import type {MyEvent} from '@sailtrack/core/api/events';
import type {AccountExport} from '@sailtrack/core/api/export';
import type {Inbox} from '@sailtrack/core/api/inbox';
import type {RaceReplay, Standings} from '@sailtrack/core/api/live';
import type {UploadedPhoto} from '@sailtrack/core/api/media';
import type {EventSails, NearbySail} from '@sailtrack/core/api/nearby';
import type {Registration} from '@sailtrack/core/api/registrations';
import type {CheckpointReply} from '@sailtrack/core/api/restore';
import type {Result} from '@sailtrack/core/api/results';
import type {
  Sail,
  SailDetail,
  SailReceipt,
  SailUpdates,
} from '@sailtrack/core/api/sails';
import type {
  FoundSailor,
  ListedSailor,
  Post,
  Profile,
} from '@sailtrack/core/api/social';
import type {CoastTile} from '@sailtrack/core/chart';
import type {Zone} from '@sailtrack/core/privacy';

type Id = string;

interface Operation {
  parameters?: {name: string; in: string}[];
  requestBody?: {content: Record<string, {schema: {properties?: object}}>};
}

/** As much of OpenAPI as the tests read. */
export interface ApiDescription {
  paths: Record<string, Record<string, Operation>>;
}

/** What each call answers. The first row that fits counts, so a longer path comes before its start. */
type Replies = [
  ['GET /openapi.json', ApiDescription],
  [`POST /auth/${'email' | 'token' | 'refresh'}`, Session],
  [`${'GET' | 'PATCH'} /me`, User],
  ['GET /me/zones', Page<Zone>],
  [`PUT /me/zones/${Id}`, Zone],
  ['POST /me/checkpoint', CheckpointReply],
  ['GET /me/export', AccountExport & Record<string, object[]>],
  ['POST /media', UploadedPhoto],
  [`GET /chart/coast/${string}`, CoastTile],

  [`GET /me/inbox${string}`, Inbox],
  [`GET /sails/${Id}/comments`, SailComments],
  [`GET /posts/${Id}/comments${string}`, Page<Comment>],
  [`PUT /posts/${Id}/comments/${Id}`, Comment],
  [`GET /posts/${Id}/cheers`, Page<ListedSailor>],

  [`GET /me/sails${string}`, SailUpdates],
  [`GET /users/${Id}/sails${string}`, Page<Sail>],
  [`GET /sails/${Id}/nearby${string}`, Page<NearbySail>],
  [`GET /sails/${Id}`, SailDetail],
  [`PUT /sails/${Id}`, SailReceipt],
  [`PATCH /sails/${Id}`, Sail],

  [`GET /boats/${Id}/checklist`, Page<ChecklistItem>],
  [`${'POST' | 'PATCH'} /boats/${Id}/checklist${string}`, ChecklistItem],
  [`GET /boats/${Id}/crew`, Page<CrewMember>],
  ['GET /boats' | `GET /users/${Id}/boats`, Page<Boat>],
  ['POST /boats' | `${'GET' | 'PATCH'} /boats/${Id}`, Boat],

  [`GET /feed${string}` | `GET /users/${Id}/posts`, Page<Post>],
  [`${'GET' | 'PUT' | 'PATCH'} /posts/${Id}`, Post],
  [`GET /users?${string}` | 'GET /me/suggestions', Page<FoundSailor>],
  [`GET /users/${Id}/follow${string}`, Page<ListedSailor>],
  [`GET /users/${Id}`, Profile],

  [`GET /${'me' | `clubs/${Id}`}/events${string}`, Page<MyEvent>],
  [`POST /clubs/${Id}/events`, MyEvent],
  [`GET /clubs?${string}`, Page<Club>],
  ['POST /clubs' | `${string} /clubs/${Id}`, ClubPage],
  [`GET /events/${Id}/registrations`, Page<Registration>],
  [`${string} /events/${Id}/registrations${string}`, Registration],
  [`${string} /events/${Id}/results`, {results: Result[]}],
  [`GET /events/${Id}/standings`, Standings],
  [`GET /events/${Id}/sails`, EventSails],
  [`GET /events/${Id}/replay`, RaceReplay],
  [`${'GET' | 'PATCH'} /events/${Id}`, MyEvent],
];

/** `unknown` for a call with no row, and for a path that is only known to be a string. */
export type ReplyTo<Call, Rows = Replies> = Rows extends [
  [infer Pattern, infer Reply],
  ...infer Rest,
]
  ? Call extends Pattern
    ? Reply
    : ReplyTo<Call, Rest>
  : unknown;
