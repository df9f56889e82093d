import {EventEmitter} from 'node:events';
import {clearTimeout} from 'node:timers';

// The phone under the app. It outlives the app's modules, which every launch loads afresh.

const newPhone = () => ({
  /** By absolute path. */
  files: new Map<string, Buffer>(),
  folders: new Set<string>(),
  freeBytes: Infinity,
  keyValues: new Map<string, string>(),
  keychain: new Map<string, string>(),
  languages: ['en-GB'],
  online: true,
  metered: false,
  /** For the listeners of the running app. */
  events: new EventEmitter(),
  /** Called before each write to a file, so that a test can cut it short. */
  onWrite: undefined as
    | ((path: string, bytes: Buffer) => {killAfterBytes: number} | void)
    | undefined,
  /** Stands between the app and the server, so that a test can watch or break a request. */
  onRequest: (request, send) => send(),
  requestsUnderWay: 0,
  /** What other fakes keep across launches, under their own names. */
  kept: {} as {
    screenAwake?: boolean;
    chartBearingDeg?: number;
    chartPacks?: Map<string, {options: {maxZoom: number}}>;
    documents?: {name: string; bytes?: string | Uint8Array}[];
    chosenPhotos?: Buffer[];
    pickCount?: number;
    provider?: ((nonce?: string) => unknown) | null;
    notifee?: object;
    receiver?: object;
  },
  launch: Symbol(),
});

export const phone: ReturnType<typeof newPhone> = (globalThis.phone ??=
  newPhone());

/** The servers that tests have started: where each really is, by the origin that the phone uses. */
export const reachable: Map<string, string> = (globalThis.reachable ??=
  new Map());

/** Those that the running app has set. */
export const timers: Set<NodeJS.Timeout> = (globalThis.timers ??= new Set());

/** Ends the app at once: what it has under way never finishes. `require` then loads a new one. */
export const killApp = () => {
  phone.launch = Symbol();
  phone.requestsUnderWay = 0;
  phone.events.emit('killed');
  timers.forEach(clearTimeout);
  timers.clear();
  phone.events.removeAllListeners();
  jest.resetModules();
};

/** Swaps the phone for an empty one, or for one that an earlier call handed back. */
export const switchPhone = (next = newPhone()) => {
  killApp();
  const former = {...phone};
  Object.assign(phone, next, {launch: Symbol()});
  return former;
};

export const setOnline = (online: boolean) => {
  phone.online = online;
  phone.events.emit('connection');
};

/**
 * Call it as a fake loads. The function that it returns makes a native call of that launch:
 * asynchronous, free of timers, and never answered once the app has been killed.
 */
export const nativeCalls = () => {
  const {launch} = phone;
  const stopIfKilled = () => phone.launch !== launch && new Promise(() => {});
  return call =>
    async (...args) => {
      await undefined;
      await stopIfKilled();
      try {
        return await call(...args);
      } finally {
        await stopIfKilled();
      }
    };
};
