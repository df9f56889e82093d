import type {Start} from '../start';
import type {Track} from '../track';

export interface Outing {
  /** The name given in the file, or else the file’s own. */
  title: string | null;
  track: Track;
  starts: Start[];
}

/** Takes one format's bytes or text, cut into chunks anywhere. */
export interface Reader<Chunk> {
  write: (chunk: Chunk) => void;
  end: () => void;
}

/** What one XML format makes of elements. Names come in lower case, without their prefix. */
export interface XmlDialect {
  format: string;
  open: (name: string, attributes: Record<string, string>) => void;
  close: (name: string, text: string, parent: string | undefined) => void;
  /** Whether there was a route or a waypoint. */
  hasPlan: () => boolean;
}
