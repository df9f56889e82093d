import helmet from 'helmet';
import type {App} from './types';

const OWN_CONTENT = ["'self'", 'blob:', 'data:'];

export const setSecurityHeaders = (app: App) => {
  const {origin} = app.ctx.config;
  const content = origin ? [...OWN_CONTENT, origin] : OWN_CONTENT;
  // Fastify's own plugin would build these anew for every request.
  const setHeaders = helmet({
    // TLS is the proxy's business, and a club's own network may have none.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes inline styles, and MapLibre starts its workers from blobs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        workerSrc: ["'self'", 'blob:'],
        imgSrc: content,
        fontSrc: content,
        connectSrc: content,
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
};
