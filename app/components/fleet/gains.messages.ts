import {FLEET_TEXTS} from '@sailtrack/core/fleet';
import {scopedMessages} from '../../i18n/scopedMessages';

export const gainsMessages = scopedMessages('gains', FLEET_TEXTS);
