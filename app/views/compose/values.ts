import {MAX_POST_TEXT_LENGTH} from '@sailtrack/core/limits';
import {translate} from '../../locale/text';
import type {PostDraft} from '../../services/social';
import {yup} from '../../ui/forms/validation';
import {messages} from './messages';

/** With a private sail attached, `visibility` is also what that sail is to become. */
export type ComposeValues = PostDraft;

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
