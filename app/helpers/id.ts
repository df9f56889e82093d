import {v4, v5} from 'uuid';

export const newId = (): string => v4();

/** The same for the same text, and safe as a file name whatever the text holds. */
export const idFor = (text: string): string => v5(text, v5.URL);
