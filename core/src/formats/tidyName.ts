import {MAX_TITLE_LENGTH} from '../limits';

/** One huge title may stand over thousands of outings. */
const MAX_RAW_TITLE_LENGTH = 10 * MAX_TITLE_LENGTH;

/** A name from a file as one short line; `null` if nothing is left. */
export const tidyName = (title: string | null | undefined): string | null =>
  title
    ?.slice(0, MAX_RAW_TITLE_LENGTH)
    // Control characters too, which a terminal would obey.
    .replace(/(?:\s|[^ -~\u00a0-\uffff])+/g, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH)
    // The cut may have split an emoji.
    .replace(/[\ud800-\udbff]$/, '') || null;
