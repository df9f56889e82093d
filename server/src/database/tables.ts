import type {AccountTables} from '../accounts/tables';
import type {BoatTables} from '../boats/tables';
import type {ChecklistTables} from '../checklists/tables';
import type {ClubTables} from '../clubs/tables';
import type {EventTables} from '../events/tables';
import type {FollowTables} from '../follows/tables';
import type {MediaTables} from '../media/tables';
import type {PostTables} from '../posts/tables';
import type {ProviderTables} from '../providers/tables';
import type {ReportTables} from '../reports/tables';
import type {SailTables} from '../sails/tables';
import type {SecretTables} from '../secrets';
import type {SessionTables} from '../sessions/tables';

export type Tables = SecretTables &
  AccountTables &
  SessionTables &
  ProviderTables &
  FollowTables &
  MediaTables &
  BoatTables &
  ChecklistTables &
  SailTables &
  PostTables &
  ReportTables &
  ClubTables &
  EventTables;
