// Each limit is stated once, for the app's forms and the server's schemas alike.

export const LANGUAGES = ['pt', 'en', 'es', 'fr', 'it', 'pl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const UNIT_SYSTEMS = ['nautical', 'metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const NIGHT_MODES = ['auto', 'on', 'off'] as const;
export type NightMode = (typeof NIGHT_MODES)[number];

export const VISIBILITIES = ['public', 'followers', 'private'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const POST_TYPES = ['photo', 'training', 'race'] as const;
export type PostType = (typeof POST_TYPES)[number];

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 120;
export const MAX_SAIL_NUMBER_LENGTH = 20;
export const MAX_CHECKLIST_TEXT_LENGTH = 200;
export const MAX_POST_TEXT_LENGTH = 5000;
export const MAX_POST_PHOTOS = 10;

export const MIN_PRIVACY_RADIUS_M = 200;
export const MAX_PRIVACY_RADIUS_M = 2000;
export const MAX_BOW_OFFSET_M = 30;

/** 23 days at one fix a second. */
export const MAX_SAIL_POINTS = 2_000_000;
