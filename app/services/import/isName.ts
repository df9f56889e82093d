/** What devices put in place of a name: a timestamp, an id, a file or its path, a stock label. */
const MACHINE_MADE = [
  /\d\dT\d\d/,
  /\d{9}|\d{8}_\d/,
  /[\da-f]{8}-[\da-f]{4}-|[\da-f]{20}/i,
  /^\/|\.(gpx|tcx|fit|csv|vkx|nmea)$/i,
  /^active log/i,
];

export const isMachineMade = (text: string) =>
  MACHINE_MADE.some(pattern => pattern.test(text));

export const isName = (title: string | null): title is string =>
  title !== null && /\p{L}{2}/u.test(title) && !isMachineMade(title);
