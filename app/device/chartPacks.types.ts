import type {Bounds} from '@sailtrack/core/track';

/** An area of the chart kept on this device. */
export interface ChartPack {
  id: string;
  bounds: Bounds;
  savedAt: string;
  bytes: number;
  /** From 0 to 1. */
  progress: number;
}

export interface PackListener {
  onProgress: (pack: ChartPack) => void;
  /** What has come is kept, and `resumePack` fetches the rest. */
  onFailure: (id: string) => void;
}
