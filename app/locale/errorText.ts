import {messages} from './errorText.messages';
import {translate} from './text';

const isWorded = (code: unknown): code is keyof typeof messages =>
  typeof code === 'string' && Object.hasOwn(messages, code);

/** Words anything thrown or refused, by its `code`, in the sailor's language. */
export const errorText = (error: unknown): string => {
  const code = error instanceof Object && 'code' in error ? error.code : null;
  return translate(isWorded(code) ? messages[code] : messages.unknown);
};
