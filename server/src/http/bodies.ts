import {finished, Readable} from 'node:stream';
import type {preParsingHookHandler} from 'fastify';
import {openLease} from '../memory';
import {ApiError} from './errors';
import {refuseLongLists} from './longLists';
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
  app.addHook('preValidation', (request, _reply, done) => {
    refuseLongLists(request.body);
    done();
  });
};

/** Parsed, a body of nothing but `{},` takes this many times its size. */
const PARSED_WEIGHT = 20;

/** A `preParsing` hook, for a route that takes bodies of over a megabyte. */
export const meterBody: preParsingHookHandler = (
  _request,
  reply,
  body,
  done,
) => {
  const lease = openLease();
  const chunks = lease.meter(
    body.iterator({destroyOnReturn: false}),
    PARSED_WEIGHT,
  );
  const metered = Readable.from(chunks, {objectMode: false});
  finished(reply.raw, () => {
    metered.destroy();
    lease.release();
  });
  done(null, metered);
};
