import type {Start} from '../start';
import type {Track} from '../track';

/** Why a file's times may not be the true ones. They are given as written, read as UTC. */
export type ClockDoubt =
  /** They name no zone, and the place does not keep UTC. */
  | 'noZone'
  /** They are old enough to come from a receiver whose count of weeks has rolled over. */
  | 'rollover'
  /** The device's clock was never set. */
  | 'unset';

export interface Outing {
  /** The name given in the file, or else the file’s own. */
  title: string | null;
  /** Which boat this is, in a file with several out together. */
  boat: string | null;
  track: Track;
  starts: Start[];
  clockDoubt: ClockDoubt | null;
}

/** Takes one format's bytes or text, cut into chunks anywhere. */
export interface Reader<Chunk> {
  write: (chunk: Chunk) => void;
  end: () => void;
}
