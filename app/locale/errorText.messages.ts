import {scopedMessages} from '../i18n/scopedMessages';

/** Keyed by an error's `code`. */
export const messages = scopedMessages('error', {
  image_not_saved:
    'The image was not saved. Check that Sailtrack may add photos, and that the phone has room.',
  unknown: 'Something went wrong. Try again.',
  unreachable:
    'The server can’t be reached. Check your connection and try again.',
  unconfirmed:
    'Something other than a Sailtrack server answered. If this is public Wi-Fi, sign in to it first.',
  disk_full: 'This phone’s storage is full. Free some space and try again.',
  newer_data:
    'This phone holds data from a newer Sailtrack. Update the app to open it. Nothing has been lost.',
  file_missing: 'Its file is no longer on this phone.',
  empty_track: 'There are too few positions to make a sail.',
  invalid_request: 'The server did not accept this. Check what you entered.',
  invalid_track: 'The server did not accept this track.',
  invalid_reset_token:
    'This link has expired or has been used. Ask for a new one.',
  not_an_image: 'That file is not a photo that Sailtrack can read.',
  unknown_photo: 'The photo did not reach the server. Try again.',
  provider_not_set_up: 'This server is not set up for that way of signing in.',
  mail_not_set_up:
    'This server can’t send email. Ask whoever runs it to reset your password.',
  unauthorized: 'Sign in to do this.',
  account_deleted: 'This account has been deleted.',
  bad_credentials: 'Wrong email or password.',
  bad_provider_token: 'That sign-in could not be verified. Try again.',
  provider_unreachable:
    'The sign-in service can’t be reached. Try again later.',
  forbidden: 'You are not allowed to do this.',
  not_found: 'This is not available. It may have been deleted or made private.',
  deleted: 'This has been deleted.',
  email_taken: 'There is already an account with this email address.',
  limit_reached: 'You have reached the limit for these. Remove one first.',
  no_room_to_hide:
    'This place can’t be hidden, as you have no room for another privacy zone. Remove one in Settings, or keep the sail private.',
  last_admin: 'A club needs at least one admin. Add another first.',
  registration_closed:
    'This race is over, so registrations can no longer change.',
  boat_not_accepted: 'A boat in this list is no longer accepted for the event.',
  no_results: 'Publish the results to make them official.',
  comments_off: 'Comments on this post are off.',
  too_large: 'This is too large for the server.',
  too_many_points: 'This track is too long for one sail.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  busy: 'The server is busy. Try again in a moment.',
  storage_full: 'The server’s storage is full. Tell whoever runs it.',
});
