import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {ZodType} from 'zod';
import type {Context} from '../context';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (app: App) => Promise<void>;

/** Who is asking. */
export interface Viewer {
  id: string;
  /** A signed link to a photo, at the address by which this viewer reaches the server. */
  photoUrl: <Id extends string | null>(
    photoId: Id,
  ) => Id extends string ? string : null;
}

declare module 'fastify' {
  interface FastifyInstance {
    ctx: Context;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    viewer: Viewer;
    sessionId: string;
  }
  interface FastifyContextConfig {
    /** The route needs no token. */
    public?: boolean;
    /** The route may change what the caller's sails look like, to them or to others. */
    outdatesSummaries?: boolean;
    /** For /openapi.json, where the handler reads and checks the body itself. */
    describedBody?: ZodType;
  }
}
