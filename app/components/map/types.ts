import type {Camera} from '@sailtrack/core/chart';
import type {LatLon} from '@sailtrack/core/geo';
import type {Bounds} from '@sailtrack/core/track';

/** Bounds to fit, or a centre. A centre with no zoom keeps the zoom that the sailor chose. */
export type CameraGoal =
  {bounds: Bounds} | (Pick<Camera, 'center'> & Partial<Camera>);

export type Dash = 'dashed' | 'dotted';

export interface MapLine {
  /** A track's segment fits as it is. */
  points: LatLon[] | {lat: number[]; lon: number[]};
  color: string;
  width?: number;
  dash?: Dash;
}

export interface MapCircle {
  center: LatLon;
  radiusM: number;
  color: string;
  dash?: Dash;
}

export type MarkerShape =
  'dot' | 'ring' | 'square' | 'diamond' | 'triangle' | 'arrow' | 'boat';

export interface MapMarker {
  id: string;
  position: LatLon;
  color: string;
  shape?: MarkerShape;
  /** Across, in points. */
  size?: number;
  headingDeg?: number | null;
  /** Printed beside it. */
  label?: string;
  /** Read out in place of the label. */
  name?: string;
  onPress?: () => void;
}
