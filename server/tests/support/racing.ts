import {once} from 'node:events';
import type {ServerMessage} from '@sailtrack/core/api/live';
import type {RaceFix} from '@sailtrack/core/race';
import WebSocket from 'ws';
import {type Account, ok} from './client';

/** A new club's event, already live. */
export const liveEvent = async (admin: Account, course: object) => {
  const club = await ok(admin.post('/clubs', {name: 'Example Yacht Club'}));
  const event = await ok(
    admin.post(`/clubs/${club.id}/events`, {name: 'Race 1', ...course}),
  );
  await ok(admin.patch(`/events/${event.id}`, {status: 'live'}));
  return event.id;
};

/** A new boat, registered and accepted. Returns its id. */
export const enterBoat = async (
  admin: Account,
  eventId: string,
  owner: Account,
  sailNumber = 'POR 1',
) => {
  const {id} = await ok(
    owner.post('/boats', {
      name: `Boat ${sailNumber}`,
      className: 'J/70',
      sailNumber,
    }),
  );
  await ok(owner.post(`/events/${eventId}/registrations`, {boatId: id}));
  await ok(
    admin.patch(`/events/${eventId}/registrations/${id}`, {status: 'accepted'}),
  );
  return id;
};

export const positionMessage = (
  eventId: string,
  boatId: string,
  fix: RaceFix,
) => ({
  ...fix,
  type: 'position',
  eventId,
  boatId,
  t: new Date(fix.t).toISOString(),
});

export const liveUrl = (url: string) => `${url.replace('http', 'ws')}/live`;

export const openSocket = async (url: string) => {
  const socket = new WebSocket(liveUrl(url));
  const messages: ServerMessage[] = [];
  socket.on('message', data => messages.push(JSON.parse(`${data}`)));
  const closed = new Promise<number>(resolve => socket.once('close', resolve));
  await once(socket, 'open');
  const last = <Type extends ServerMessage['type']>(type: Type) =>
    messages.findLast(
      (message): message is Extract<ServerMessage, {type: Type}> =>
        message.type === type,
    );
  return {
    socket,
    messages,
    closed,
    last,
    send: (message: object) => socket.send(JSON.stringify(message)),
    /** The boat as the latest fleet message has it. */
    boat: (boatId: string) =>
      last('fleet')?.boats.find(boat => boat.boatId === boatId),
  };
};

export type LiveSocket = Awaited<ReturnType<typeof openSocket>>;

/** A socket whose join has been answered. */
export const joinRace = async (
  url: string,
  {token}: {token: string},
  eventId: string,
  sendingFor?: string,
) => {
  const live = await openSocket(url);
  live.send({type: 'join', token, eventId, sendingFor});
  await once(live.socket, 'message');
  return {
    ...live,
    sail: (boatId: string, fixes: RaceFix[]) =>
      fixes.forEach(fix => live.send(positionMessage(eventId, boatId, fix))),
  };
};
