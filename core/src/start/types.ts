import type {Line} from '../geo';

export interface Start {
  gunAt: string;
  /** A gun alone says when a race began; only a line says how well. */
  line?: Line;
  /** From the GPS forward to the bow, where that is known. */
  bowOffsetM?: number;
}
