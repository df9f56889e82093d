import {TextDecoder as Decoder} from '@exodus/bytes/encoding.js';
import {getEncoding} from 'encoding-sniffer/sniffer';
import {createCsvReader} from './csv/reader';
import {TrackFileError} from './errors';
import {createFitReader, isFit} from './fit';
import type {Log} from './log';
import {createNmeaReader, isNmea} from './nmea/reader';
import type {Reader} from './types';
import {createVkxReader, isVkx} from './vkx';
import {createXmlReader} from './xml/reader';

const textReaderFor = (head: string, log: Log): Reader<string> => {
  if (head.trim() === '') {
    throw new TrackFileError('empty');
  }
  if (/^\s*</.test(head)) {
    return createXmlReader(log);
  }
  return isNmea(head) ? createNmeaReader(log) : createCsvReader(log, head);
};

const decoderFor = (head: Uint8Array) => {
  try {
    return new Decoder(getEncoding(head, {defaultEncoding: 'utf-8'}));
  } catch {
    // The file declares an encoding that the web's standard has withdrawn.
    throw new TrackFileError('unknownFormat');
  }
};

/** The reader for a file that begins with `head`. Names lie, so only the content counts. */
export const readerFor = (head: Uint8Array, log: Log): Reader<Uint8Array> => {
  if (isFit(head)) {
    return createFitReader(log);
  }
  if (isVkx(head)) {
    return createVkxReader(log);
  }
  const decoder = decoderFor(head);
  const reader = textReaderFor(decoder.decode(head), log);
  return {
    write: chunk => reader.write(decoder.decode(chunk, {stream: true})),
    end: () => {
      reader.write(decoder.decode());
      reader.end();
    },
  };
};
