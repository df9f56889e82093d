import type {AccountTables} from './accounts';
import type {BoatTables} from './boats';
import type {ChecklistTables} from './checklists';
import type {ClubTables} from './clubs';
import type {EventTables} from './events';
import type {FollowTables} from './follows';
import type {MediaTables} from './media';
import type {NoticeTables} from './notices';
import type {PostTables} from './posts';
import type {ProviderTables} from './providers';
import type {ReportTables} from './reports';
import type {SailTables} from './sails';
import type {SessionTables} from './sessions';

export type Tables = {secrets: {name: string; value: string}} & AccountTables &
  SessionTables &
  ProviderTables &
  FollowTables &
  MediaTables &
  BoatTables &
  ChecklistTables &
  SailTables &
  PostTables &
  NoticeTables &
  ReportTables &
  ClubTables &
  EventTables;
