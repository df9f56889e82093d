import type {Camera} from '@sailtrack/core/chart';
import type {LatLon} from '@sailtrack/core/geo';
import type {Bounds} from '@sailtrack/core/track';

/**
 * Bounds to fit, north up; a few hundred points to fit, with `bearingDeg` at the top; or a centre.
 * A centre with no zoom keeps the zoom that the sailor chose.
 */
export type CameraGoal =
  | {bounds: Bounds}
  | {points: LatLon[]; bearingDeg: number}
  | (Pick<Camera, 'center'> & Partial<Camera>);

export type Dash = 'dashed' | 'dotted';

export interface MapLine {
  /** A track's segment fits as it is. */
  points: LatLon[] | {lat: number[]; lon: number[]};
  color: string;
  width?: number;
  dash?: Dash;
  /** Below the other lines and with no edge, as a highlight or a track in the background. */
  under?: boolean;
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
  labelColor?: string;
  /** In a crowd its label stays, even over another marker. */
  keepsLabel?: boolean;
  /** Read out in place of the label. */
  name?: string;
  onPress?: () => void;
}
