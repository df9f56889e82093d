import type {Theme} from './theme';

const EMOJI =
  /(?:(?:\p{Emoji_Presentation}|\p{Emoji}\uFE0F)[\u200D\u20E3]?)+/gu;

/** Emoji take no colour from their text, and would spoil night vision. A plain mark stands in. */
export const withEmojiFor = ({name}: Theme, text: string): string =>
  name === 'night' ? text.replace(EMOJI, '◇') : text;
