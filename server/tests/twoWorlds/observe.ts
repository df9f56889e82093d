import {once} from 'node:events';
import type {ServerMessage} from '@sailtrack/core/api/live';
import {CHART_FONT} from '@sailtrack/core/chart';
import {ROUTES} from '../routeTable';
import {clientOf} from '../support/client';
import {blankPicture, formWith} from '../support/photos';
import {joinRace, positionMessage} from '../support/racing';
import {at, beatTo} from '../support/smallRace';
import type {Common} from './common';

export interface Observation {
  /** A route of the route table, or the type of a socket message. */
  kind: string;
  /** When, who and what. */
  label: string;
  isRefusal?: boolean;
  reply: unknown;
}

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const PHOTO_ROUTE = 'GET /media/:id.jpg';
const PHOTO_LINK = /\/media\/[\w-]+\.jpg[^"]+/g;
const OWN_ID = '00000000-0000-4000-8000-000000000000';

/** What to try for each part of a route's path. A route with another kind of id fails until it is here. */
const valuesFor = (
  common: Common,
  method: string,
): Record<string, string[]> => {
  const {ana, mate, observers, shared, secret} = common;
  // An id that is taken cannot be created, but no one can guess it.
  const things = Object.values({...shared, ...(method !== 'PUT' && secret)});
  return {
    'users/:id': [ana.id, mate.id],
    'followers/:id': [ana.id],
    'sails/:id/nearby': [shared.race, ...Object.values(common.alongside)].map(
      id => `${id}/nearby`,
    ),
    'sails/:id': [...things, OWN_ID],
    'posts/:id': [...things, OWN_ID],
    'zones/:id': [OWN_ID],
    'boats/:id': [common.boatId, common.rivalBoatId],
    'clubs/:id': [common.clubId],
    'events/:id': [common.eventId],
    ':userId': [observers.follower.id, ana.id],
    ':boatId': [common.boatId, common.rivalBoatId],
    ':commentId': [OWN_ID],
    ':itemId': [common.itemId],
    ':z/:x/:y': ['8/121/98'],
    ':font/:range': [`${CHART_FONT}/256-511`],
    '*': [''],
  };
};

const pathsFor = (common: Common, method: string, pattern: string) => {
  const paths = Object.entries(valuesFor(common, method)).reduce(
    (filled, [part, values]) =>
      filled.flatMap(path =>
        path.includes(part)
          ? values.map(value =>
              path.replace(part, part.replace(/[:*].*/, value)),
            )
          : path,
      ),
    [pattern],
  );
  if (paths[0].includes(':')) {
    throw new Error(`There is nothing to try for ${paths[0]}.`);
  }
  return paths;
};

const QUERIES: Record<string, string[]> = {
  'GET /sails/:id': ['', '?as=others'],
  'GET /users': ['?q=a'],
  'GET /clubs/:id/events': ['', '?when=upcoming', '?when=past'],
  'GET /chart/pack.json': ['?server=https://club.example.org'],
};

/** Where the route table's own body is made to be refused, or leaves something to chance. */
const bodyFor = async (
  {ana, shared, boatId, spareBoatId}: Common,
  route: string,
) =>
  ({
    'PUT /me/zones/:id': {
      center: at(0, 0),
      radiusM: 500,
      offset: {eastM: 100, northM: 0},
    },
    'POST /media':
      route === 'POST /media' &&
      formWith(await blankPicture().jpeg().toBuffer()),
    'POST /reports': {userId: ana.id, postId: shared.race, reason: 'spam'},
    'POST /events/:id/registrations': {boatId: spareBoatId},
    'PUT /events/:id/results': {results: [{boatId, place: 1}]},
  })[route] ?? ROUTES[route][1];

/** Watches one world through the eyes of everyone but Ana and her mate. */
export const createObserver = (url: string, common: Common) => {
  const observations: Observation[] = [];
  const knownIds = new Set(JSON.stringify(common).match(UUID));

  const call = async (
    route: string,
    who: string,
    token: string,
    path: string,
  ): Promise<void> => {
    const [method] = route.split(' ');
    const {status, body} = await clientOf(url, token).call<{next?: string}>(
      method,
      path,
      await bodyFor(common, route),
    );
    const json = JSON.stringify(body);
    observations.push({
      kind: route,
      label: `${who}: ${method} ${path}`,
      isRefusal: status >= 400,
      // What a change creates gets an id by chance.
      reply: [
        status,
        JSON.parse(
          method === 'GET'
            ? json
            : json
                .replace(UUID, id => (knownIds.has(id) ? id : 'new'))
                .replace(PHOTO_LINK, 'link'),
        ),
      ],
    });
    if (method === 'GET') {
      for (const link of new Set(json.match(PHOTO_LINK))) {
        await call(PHOTO_ROUTE, who, '', link);
      }
      if (body.next) {
        await call(
          route,
          who,
          token,
          `${path.split('?')[0]}?cursor=${body.next}`,
        );
      }
    }
  };

  const callRoute = async (when: string, route: string) => {
    const [method, pattern] = route.split(' ');
    const callers =
      ROUTES[route][0] === 'public' ? {anyone: {token: ''}} : common.observers;
    for (const [who, {token}] of Object.entries(callers)) {
      for (const path of pathsFor(common, method, pattern)) {
        for (const query of QUERIES[route] ?? ['']) {
          await call(route, `${when}, ${who}`, token, path + query);
        }
      }
    }
  };

  /** Each message holds the whole of its subject, so a new socket hears all that an open one would. */
  const listenAs = async (
    when: string,
    who: string,
    token: string,
    sendingFor?: string,
  ) => {
    const {eventId, boatId, rivalBoatId} = common;
    const live = await joinRace(url, {token}, eventId, sendingFor);
    const hear = async (type: ServerMessage['type']) => {
      while (!live.last(type)) {
        await once(live.socket, 'message');
      }
    };
    await hear('event');
    // Only those aboard may learn, by trying to take over, whether her phone is sending.
    const claimedId = who === 'shipmate' ? rivalBoatId : boatId;
    live.send(positionMessage(eventId, claimedId, beatTo(10)[0]));
    await hear('error');
    live.socket.close();
    const label = `${when}, ${who} on a socket for ${sendingFor}`;
    return live.messages.map(reply => ({kind: reply.type, label, reply}));
  };

  const listen = async (when: string) => {
    const sockets = Object.entries(common.observers).flatMap(([who, {token}]) =>
      [undefined, common.boatId, common.rivalBoatId].map(sendingFor =>
        listenAs(when, who, token, sendingFor),
      ),
    );
    observations.push(...(await Promise.all(sockets)).flat());
  };

  const callRoutes = async (when: string, routes: string[]) => {
    // Photos are fetched by the links that other replies hold.
    for (const route of routes.filter(each => each !== PHOTO_ROUTE)) {
      await callRoute(when, route);
    }
  };

  return {observations, callRoutes, listen};
};
