import {ApiError} from './errors';
import type {App} from './types';

/** HTTP clients label an empty body in all sorts of ways: it is accepted under any type. */
export const parseJsonBodies = (app: App) => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
  app.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, body, done) =>
    done(
      body.length === 0
        ? null
        : new ApiError('unsupported_media_type', 'Send application/json.'),
    ),
  );
};
