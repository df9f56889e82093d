import type {Migration} from 'kysely';
import * as accounts from './001-accounts';
import * as boats from './002-boats';
import * as sails from './003-sails';
import * as posts from './004-posts';
import * as racing from './005-racing';
import * as seasons from './010-seasons';
import * as crewCircles from './011-crew-circles';
import * as restores from './012-restores';
import * as postVisibility from './020-post-visibility';
import * as reportEvidence from './021-report-evidence';
import * as courseVersions from './022-course-versions';
import * as nearby from './030-nearby';
import * as cheersComments from './050-cheers-comments';
import * as notices from './051-notices';
import * as boatSearch from './060-boat-search';

/** Run in the order of their names. A released migration never changes: add another. */
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-boats': boats,
  '003-sails': sails,
  '004-posts': posts,
  '005-racing': racing,
  '010-seasons': seasons,
  '011-crew-circles': crewCircles,
  '012-restores': restores,
  '020-post-visibility': postVisibility,
  '021-report-evidence': reportEvidence,
  '022-course-versions': courseVersions,
  '030-nearby': nearby,
  '050-cheers-comments': cheersComments,
  '051-notices': notices,
  '060-boat-search': boatSearch,
};
