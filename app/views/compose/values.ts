import {MAX_POST_TEXT_LENGTH, type Visibility} from '@sailtrack/core/limits';
import {translate} from '../../locale/text';
import type {PostDraft} from '../../services/social';
import {yup} from '../../ui/forms/validation';
import {messages} from './messages';

export interface ComposeValues extends PostDraft {
  /** What the attached sail is to become, if it is private now. */
  visibility: Visibility;
}

export const schema = yup.object({
  text: yup
    .string()
    .trim()
    .max(MAX_POST_TEXT_LENGTH)
    .when(['photoUrls', 'sailId'], ([photoUrls, sailId], text) =>
      photoUrls.length > 0 || sailId
        ? text
        : text.required(() => translate(messages.empty)),
    ),
});
