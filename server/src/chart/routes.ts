import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {
  CHART_FONT,
  detailSource,
  glyphsUrl,
  HARBOUR_ZOOM,
  tilePath,
} from '@sailtrack/core/chart';
import type {FastifyReply} from 'fastify';
import {LRUCache} from 'lru-cache';
import {notoGlyphFallback} from 'smp-noto-glyphs';
import {z} from 'zod';
import type {Routes} from '../http/types';
import {PACKAGE_ROOT} from '../paths';
import {cellsFolder} from './cellFiles';
import {watchCells} from './cells';
import {coastPaths} from './coastPaths';
import {encodeTile} from './cutter';
import {gzipToKeep} from './gzipToKeep';
import {openWorld} from './world';

export const WORLD_ARCHIVE = join(
  PACKAGE_ROOT,
  'server/chart/world-z8.pmtiles',
);

const CACHE_BYTES = 32e6;
/** What an entry costs beside its bytes, which for open sea are few. */
const ENTRY_BYTES = 400;

/** A tile changes when the operator adds a cell; the coastline and the glyphs never do. */
const FOR_A_DAY = 'public, max-age=86400';
const FOR_A_YEAR = 'public, max-age=31536000';

const index = z.coerce.number().int().min(0);
const tileSchema = z
  .object({z: index.max(HARBOUR_ZOOM), x: index, y: index})
  .refine(tile => Math.max(tile.x, tile.y) < 2 ** tile.z, 'no such tile');

const open = {public: true};

export const chartRoutes: Routes = async app => {
  const world = await openWorld(WORLD_ARCHIVE);
  app.addHook('onClose', world.close);
  const currentCells = watchCells(cellsFolder(app.ctx.config.dataDir));

  type Make = () => Promise<string | Uint8Array>;
  const gzipped = new LRUCache<string, Buffer, Make>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({length}) => length + ENTRY_BYTES,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, {context: make}) =>
      gzipToKeep(await make()),
  });

  const send = async (reply: FastifyReply, key: string, make: Make) => {
    const body = await gzipped.forceFetch(key, {context: make});
    reply.header('vary', 'accept-encoding');
    return reply.request.headers['accept-encoding']?.includes('gzip')
      ? reply.header('content-encoding', 'gzip').send(body)
      : reply.send(gunzipSync(body));
  };

  app.get('/chart/tiles/:z/:x/:y.pbf', {
    config: open,
    schema: {
      summary: 'A Mapbox Vector Tile of the chart',
      params: tileSchema,
    },
    handler: async ({params: tile}, reply) => {
      const cells = await currentCells();
      reply
        .type('application/vnd.mapbox-vector-tile')
        .header('cache-control', FOR_A_DAY);
      return send(reply, `${tilePath(tile)}@${cells.revision}`, async () =>
        encodeTile({
          ...(await world.layersAt(tile)),
          ...(await cells.layersAt(tile)),
        }),
      );
    },
  });

  app.get('/chart/coast/:z/:x/:y.json', {
    config: open,
    schema: {summary: "A tile's coastline as SVG paths", params: tileSchema},
    handler: ({params: tile}, reply) => {
      reply.type('application/json').header('cache-control', FOR_A_YEAR);
      return send(reply, tilePath(tile), async () =>
        JSON.stringify(coastPaths(await world.layersAt(tile))),
      );
    },
  });

  app.get('/chart/glyphs/:font/:range.pbf', {
    config: open,
    schema: {
      summary: 'Letters for soundings and lights',
      params: z.object({
        font: z.literal(CHART_FONT),
        range: z.string().regex(/^\d{1,5}-\d{1,5}$/),
      }),
    },
    handler: ({params: {font, range}}, reply) => {
      reply.type('application/x-protobuf').header('cache-control', FOR_A_YEAR);
      // The labels are ASCII. An offline pack asks for every range, and gets the rest empty.
      return range === '0-255'
        ? send(reply, font, async () =>
            Buffer.from(await notoGlyphFallback(font, range).arrayBuffer()),
          )
        : reply.send(Buffer.alloc(0));
    },
  });

  app.get('/chart/pack.json', {
    config: open,
    schema: {
      summary: 'A MapLibre style that names what an offline pack needs',
      // A pack serves only the very URLs that the app asks for, so the app says what it calls us.
      querystring: z.object({server: z.url({protocol: /^https?$/})}),
    },
    handler: async ({query}) => ({
      version: 8,
      glyphs: glyphsUrl(query.server),
      sources: {detail: detailSource(query.server)},
      layers: [
        {
          id: 'soundings',
          type: 'symbol',
          source: 'detail',
          'source-layer': 'sounding',
          layout: {'text-field': '{label}', 'text-font': [CHART_FONT]},
        },
      ],
    }),
  });
};
