/** Why a file can't be used, as ICU messages: the command prints these and the app translates them. */
export const TRACK_FILE_MESSAGES = {
  empty: 'The file is empty.',
  tooLarge: 'The file is larger than the limit of {maxMb, number} MB.',
  tooManyPoints: 'The file has more than {maxPoints, number} track points.',
  unpacksTooLarge:
    'The archive unpacks to more than the limit of {maxMb, number} MB.',
  tooManyFiles: 'The archive has more than {maxFiles, number} files.',
  tooManyBoats: 'The file has more than {maxBoats, number} boats.',
  noTrackInArchive: 'There is no track file in this archive.',
  spreadsheet: 'This is a spreadsheet. Save it as CSV first.',
  unknownFormat:
    'This is not a GPX, KML, TCX, FIT, VKX, CSV or NMEA track file.',
  damaged: 'This {format} file is damaged. Export it again.',
  routeOnly:
    'The file holds only a planned route or waypoints, not a recorded track.',
  noPositions: 'The file has no GPS positions.',
  noTimes: 'The track has no times, so speeds and tacks can’t be worked out.',
  fewTimes:
    'Only {timed, number} of the track’s {points, number} points have times, so speeds and tacks can’t be worked out.',
  wrongTimes: 'The track’s times can’t be right: they are in the year {year}.',
  tooShort:
    'The track has no two accurate positions that a boat could have sailed between.',
  noDates: 'The file has times of day but no date.',
  oneTime:
    'Every point has the same time, so speeds and tacks can’t be worked out.',
  noColumns: 'The table needs columns named latitude, longitude and time.',
  unreadableTime:
    'The time “{value}” in row {row} can’t be read. Write it like 2025-06-14 13:05:00.',
  unreadablePosition:
    'The position “{value}” in row {row} can’t be read. Write it in degrees, like 38.6912.',
  ambiguousDate:
    'The date “{value}” in row {row} could have the day or the month first. Write it like 2025-06-14.',
  roundedTimes:
    'The times have lost their seconds, as happens when a spreadsheet saves the file. Use the original.',
} as const;

type TrackFileErrorCode = keyof typeof TRACK_FILE_MESSAGES;

export class TrackFileError extends Error {
  readonly code: TrackFileErrorCode;
  /** What the code's message needs. */
  readonly values: Record<string, string | number>;

  constructor(code: TrackFileErrorCode, values: TrackFileError['values'] = {}) {
    super(code);
    this.name = 'TrackFileError';
    this.code = code;
    this.values = values;
  }
}
