import {finished, Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import type {preParsingAsyncHookHandler} from 'fastify';
import {ApiError} from '../errors';
import {refuseLongLists} from '../longLists';
import {openLease} from '../memory';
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

/**
 * A `preParsing` hook, for a route that takes bodies of over a megabyte. It reads the body itself:
 * on a refusal Fastify's reader hangs up, and a client that is still sending never hears why.
 */
export const meterBody: preParsingAsyncHookHandler = async (
  {headers, routeOptions},
  reply,
  body,
) => {
  const lease = openLease();
  finished(reply.raw, lease.release);
  try {
    if (Number(headers['content-length']) > routeOptions.bodyLimit) {
      throw new ApiError('too_large', 'The body is too large.');
    }
    const chunks = body.iterator({destroyOnReturn: false});
    return Readable.from(await buffer(lease.meter(chunks, PARSED_WEIGHT)), {
      objectMode: false,
    });
  } finally {
    body.resume();
  }
};
