import {FINDING_TEXTS} from '@sailtrack/core/debrief';
import {scopedMessages} from '../../i18n/scopedMessages';

export const findingMessages = scopedMessages('finding', FINDING_TEXTS);
