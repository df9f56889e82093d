import {accountRoutes} from './accounts/routes';
import {zoneRoutes} from './accounts/zoneRoutes';
import {crewRoutes} from './boats/crewRoutes';
import {boatRoutes} from './boats/routes';
import {chartRoutes} from './chart/routes';
import {checklistRoutes} from './checklists/routes';
import {checkpointRoutes} from './checkpoints/routes';
import {cheerRoutes} from './cheers/routes';
import {clubRoutes} from './clubs/routes';
import {commentRoutes} from './comments/routes';
import {followRoutes} from './follows/routes';
import {healthRoutes} from './http/health';
import {webAppRoutes} from './http/webApp';
import {inboxRoutes} from './inbox/routes';
import {racingRoutes} from './live';
import {mediaRoutes} from './media/routes';
import {nearbyRoutes} from './nearby';
import {passwordRoutes} from './passwords/routes';
import {personalDataRoutes} from './personalData/routes';
import {postRoutes} from './posts/routes';
import {reportRoutes} from './reports/routes';
import {sailorRoutes} from './sailors/routes';
import {sailRoutes} from './sails/routes';
import {sessionRoutes} from './sessions/routes';

export const resources = [
  healthRoutes,
  webAppRoutes,
  chartRoutes,
  sessionRoutes,
  passwordRoutes,
  accountRoutes,
  zoneRoutes,
  checkpointRoutes,
  personalDataRoutes,
  sailRoutes,
  nearbyRoutes,
  mediaRoutes,
  boatRoutes,
  crewRoutes,
  checklistRoutes,
  sailorRoutes,
  followRoutes,
  postRoutes,
  cheerRoutes,
  commentRoutes,
  inboxRoutes,
  reportRoutes,
  clubRoutes,
  racingRoutes,
];
