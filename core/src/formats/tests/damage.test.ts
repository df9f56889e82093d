import fc from 'fast-check';
import {expect, test} from 'vitest';
import {cleanTrack, type Fix, trackTotals} from '../../track';
import {TrackFileError} from '..';
import {
  DEVICE_FILES,
  fitFile,
  fitFileWith,
  fixesOf,
  kmlFile,
  nmeaFile,
} from './files';
import {bytesOf, fixes, read} from './support';

const FILES = {
  ...DEVICE_FILES,
  KML: (list: Fix[]) =>
    kmlFile({
      Ana: list,
      Bora: list.map(fix => ({...fix, lat: fix.lat + 0.01})),
    }),
  'a chain of FIT with instruments': (list: Fix[]) =>
    Buffer.concat([
      fitFile([list.slice(0, 9)]),
      fitFileWith(list.slice(9), [
        ['HDG', '', 90],
        ['TWS', 'kn', 8],
      ]),
    ]),
  'NMEA with instruments and no checksums': (list: Fix[]) =>
    nmeaFile(list, [
      'IIHDG,71,2,W,,',
      'IIVHW,,,69,M,6.0,N,,',
      'IIMWV,42,R,9,N,A',
      'IIXDR,A,12,D,ROLL',
      'GPZDA,130010,14,06,2025,,',
      'GPGGA,130030,3839.3,N,00924.6,W,1,08',
    ]).replace(/\*../g, ''),
  'a sparse table of boats': (list: Fix[]) =>
    [
      'boat,time,lat,lon,HDG,AWA,AWS',
      ...list.map(({t, lat, lon}, i) => [
        i % 2,
        t + i * 30_000,
        lat + i / 3000,
        lon,
        10,
        40,
        9,
      ]),
    ].join('\n'),
};

test.each(Object.entries(FILES))(
  '%s, damaged at random, gives clean tracks or a refusal',
  async (_, write) => {
    const sound = bytesOf(write(fixes.slice(0, 20)));
    const damage = fc.record({
      at: fc.nat(sound.length),
      cut: fc.constantFrom(0, 1, 1, 1, 2, 30, Infinity),
      put: fc.oneof(
        fc.uint8Array({maxLength: 2}),
        fc.constantFrom(...'<>&",;$*.-e9\n').map(bytesOf),
      ),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(damage, {minLength: 1, maxLength: 4}),
        async damages => {
          const bytes = damages.reduce(
            (file, {at, cut, put}) =>
              Buffer.concat([
                file.subarray(0, at),
                put,
                file.subarray(at + cut),
              ]),
            sound,
          );
          const outings = await read(bytes).catch(error => {
            expect(error).toBeInstanceOf(TrackFileError);
            return [];
          });
          for (const outing of outings) {
            expect(cleanTrack(outing.track)).toEqual(outing.track);
            const figures = [
              trackTotals(outing.track)!,
              ...fixesOf(outing.track),
            ];
            expect(figures.flatMap(Object.values)).not.toContain(NaN);
          }
        },
      ),
      {seed: 1, numRuns: 300},
    );
  },
);
