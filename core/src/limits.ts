// Each limit is stated once, for the app's forms and the server's schemas alike.

export const LANGUAGES = ['pt', 'en', 'es', 'fr', 'it', 'pl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const UNIT_SYSTEMS = ['nautical', 'metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const NIGHT_MODES = ['auto', 'on', 'off'] as const;
export type NightMode = (typeof NIGHT_MODES)[number];

/** The widest first. */
export const VISIBILITIES = ['public', 'followers', 'private'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const POST_TYPES = ['photo', 'training', 'race'] as const;
export type PostType = (typeof POST_TYPES)[number];

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_EMAIL_LENGTH = 254;
export const EMAIL_PATTERN = /^[^\s@,;<>"]+@[^\s@,;<>"]+\.[^\s@,;<>"]+$/;
export const MAX_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 120;
export const MAX_SAIL_NUMBER_LENGTH = 20;
export const MAX_CHECKLIST_TEXT_LENGTH = 200;
export const MAX_POST_TEXT_LENGTH = 5000;
export const MAX_POST_PHOTOS = 10;
export const MAX_COMMENT_LENGTH = 1000;
/** The cheerers that a post shows. */
export const MAX_FACES = 3;

export const NOTICE_KINDS = [
  'cheer',
  'comment',
  'follow',
  'request',
  'crew',
  'entry',
  'results',
  'nearby',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];
/** Unread notices are counted up to this. */
export const MAX_UNREAD = 100;

export const MIN_PRIVACY_RADIUS_M = 200;
export const MAX_PRIVACY_RADIUS_M = 2000;
/** The home port included. */
export const MAX_ZONES = 50;
export const MAX_MARKED_RACES = 50;
/** In one marked race. */
export const MAX_ROUNDINGS = 100;
export const MAX_BOW_OFFSET_M = 30;
export const MAX_WIND_KN = 99;

/** 23 days at one fix a second. */
export const MAX_SAIL_POINTS = 2_000_000;

export const EVENT_STATUSES = [
  'scheduled',
  'live',
  'finished',
  'official',
] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const REGISTRATION_STATUSES = [
  'pending',
  'accepted',
  'withdrawn',
] as const;
export type RegistrationStatus = (typeof REGISTRATION_STATUSES)[number];

export const RESULT_CODES = ['DNF', 'DNS', 'OCS'] as const;
export type ResultCode = (typeof RESULT_CODES)[number];

export const MAX_COURSE_MARKS = 100;
export const MIN_LINE_LENGTH_M = 5;
export const MAX_EVENT_BOATS = 2000;

/** A year: longer than any race round the world. */
export const MAX_ELAPSED_S = 365 * 24 * 3600;

export const POSITION_INTERVAL_MS = 5000;

/** A boat this long silent has no signal, and another phone may take over. */
export const NO_SIGNAL_MS = 30_000;

export const REPORT_REASONS = [
  'spam',
  'abuse',
  'unsuitable',
  'privacy',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export const MAX_REPORT_NOTE_LENGTH = 1000;
/** For `sailtrack analyse`. */
export const MAX_TRACK_FILE_BYTES = 200_000_000;
/** In one comparison. The largest fleets on one start line have about 200. */
export const MAX_COMPARED_BOATS = 500;
