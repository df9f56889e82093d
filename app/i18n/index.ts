import type {Language} from '@sailtrack/core/limits';
import {es} from './es';
import {fr} from './fr';
import {it} from './it';
import {pl} from './pl';
import {pt} from './pt';

/** English needs no map: it stands beside each screen. */
export const translations = {en: {}, es, fr, it, pl, pt} satisfies Record<
  Language,
  Record<string, string>
>;
