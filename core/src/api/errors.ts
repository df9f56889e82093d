import {z} from 'zod';

/** Every cause of a refusal, with its HTTP status. Clients show their own words for each code. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_track: 400,
  invalid_cursor: 400,
  invalid_reset_token: 400,
  not_an_image: 400,
  unknown_photo: 400,
  provider_not_set_up: 400,
  mail_not_set_up: 400,
  unauthorized: 401,
  account_deleted: 401,
  bad_credentials: 401,
  bad_provider_token: 401,
  forbidden: 403,
  not_found: 404,
  email_taken: 409,
  limit_reached: 409,
  last_admin: 409,
  registration_closed: 409,
  boat_not_accepted: 409,
  event_not_live: 409,
  boat_in_use: 409,
  no_results: 409,
  comments_off: 409,
  deleted: 410,
  too_large: 413,
  too_many_points: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  provider_unreachable: 502,
  database_unavailable: 503,
  busy: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
