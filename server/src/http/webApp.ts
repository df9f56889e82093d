import fastifyStatic from '@fastify/static';
import type {Routes} from './types';

const page = {config: {public: true}, schema: {hide: true}};

export const webAppRoutes: Routes = async app => {
  await app.register(fastifyStatic, {
    root: app.ctx.config.webDir,
    serve: false,
    preCompressed: true,
  });

  for (const path of ['/', '/app']) {
    app.get(path, page, (_request, reply) => reply.redirect('/app/'));
  }

  app.get<{Params: {'*': string}}>('/app/*', page, (request, reply) => {
    const path = request.params['*'];
    // A path with no extension is a screen's link, which the app itself resolves.
    const file = /\.\w+$/.test(path) ? path : 'index.html';
    // Vite puts a hash of the content into each asset's name.
    const caching = file.startsWith('assets/')
      ? {maxAge: '1y', immutable: true}
      : {};
    return reply.header('vary', 'accept-encoding').sendFile(file, caching);
  });
};
