import type {Line} from '../geo';

export interface Start {
  gunAt: string;
  line: Line;
  /** From the GPS forward to the bow, where that is known. */
  bowOffsetM?: number;
}
