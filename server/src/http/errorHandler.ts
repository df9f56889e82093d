import {ERROR_STATUS, type ErrorCode} from '@sailtrack/core/api/errors';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {ApiError, notFound} from '../errors';
import type {App} from './types';

type Failure = Error & {
  code?: string;
  statusCode?: number;
  validationContext?: string;
};

/** Failures of the disk, SQLite and PostgreSQL, by their code or, where pg gives none, their words. */
const STORAGE_FAILURES: [RegExp, ErrorCode, string][] = [
  [
    /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)/,
    'storage_full',
    "The server's disk is full. Nothing was saved.",
  ],
  [
    /^(ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_(BUSY|IOERR)|08|53300|57P0)|Connection terminated|not queryable|timeout exceeded when trying to connect/,
    'database_unavailable',
    'The server cannot reach its database. Try again shortly.',
  ],
  // What the request refers to was deleted while it ran.
  [/^(SQLITE_CONSTRAINT_FOREIGNKEY|23503)/, 'not_found', 'Not found.'],
];

const CODE_BY_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
};

export const toApiError = (error: Failure): ApiError => {
  if (error instanceof ApiError) {
    return error;
  }
  const {statusCode = 500, code, message} = error;
  // A path with a malformed id or tile number names nothing.
  if (error.validationContext === 'params') {
    return notFound();
  }
  if (statusCode < 500) {
    return new ApiError(
      CODE_BY_STATUS[statusCode] ?? 'invalid_request',
      message,
    );
  }
  const known = STORAGE_FAILURES.find(([sign]) => sign.test(code ?? message));
  return known
    ? new ApiError(known[1], known[2])
    : new ApiError('internal_error', 'The server failed. Try again.');
};

export const sendError = (
  error: Failure,
  request: FastifyRequest,
  reply: FastifyReply,
) => {
  const {code, message} = toApiError(error);
  const status = ERROR_STATUS[code];
  // A client that hung up is no fault of the server's.
  if (status >= 500 && !request.raw.readableAborted) {
    request.log.error({req: request, err: error}, code);
  }
  reply.code(status).type('application/json').send({code, message});
};

export const answerErrors = (app: App) => {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(notFound(), request, reply),
  );
};
