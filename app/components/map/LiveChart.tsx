import {
  type Camera,
  type Insets,
  projectionOf,
  type Size,
  type Viewport,
} from '@sailtrack/core/chart';
import type {LatLon} from '@sailtrack/core/geo';
import {
  type FC,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {Furniture} from './Furniture';
import {markerAt, MarkerLayer} from './MarkerLayer';
import {Projected} from './Projected';
import {Surface} from './Surface';
import type {SurfaceHandle} from './surfaceTypes';
import type {CameraGoal, MapCircle, MapLine, MapMarker} from './types';
import {useCamera} from './useCamera';
import {useCoverage} from './useCoverage';
import {useDrawings} from './useDrawings';

export interface LiveChartProps {
  size: Size;
  /** The chart goes there each time the value changes. With `null` it stays where it is. */
  camera: CameraGoal | null;
  /** Each new array is sent to the map afresh, so memoise these two. */
  lines?: MapLine[];
  circles?: MapCircle[];
  /** Drawn in SVG over the chart: cheap to move at every frame. */
  markers?: MapMarker[];
  /** SVG elements, drawn over the markers. They find their place with `useProjection`. */
  children?: ReactNode;
  /** The same for views, which are cheaper to move. */
  overlay?: ReactNode;
  /** What the screen lays over the chart's edges. */
  insets?: Partial<Insets>;
  /** What a fit keeps clear of, where that is not `insets`, as with buttons in the corners alone. */
  fitInsets?: Partial<Insets>;
  /** A missing chart is told in small print, where the track matters and a banner would cover it. */
  quietNotice?: boolean;
  interactive?: boolean;
  onPress?: (position: LatLon) => void;
  /** The sailor has begun to drag or zoom. */
  onPan?: () => void;
  /** The chart is at rest. `surveyed`: its middle lies in an official cell. */
  onSettle?: (view: {viewport: Viewport; surveyed: boolean}) => void;
}

/** Round fitted bounds: room for a marker, less on a small chart, and below for the scale bar. */
const FIT_MARGIN = 28;
const FIT_MARGIN_SHARE = 0.07;
const SCALE_BAR_HEIGHT = 16;

export const LiveChart: FC<LiveChartProps> = props => {
  const {size, markers = [], interactive = true} = props;
  const {top = 0, right = 0, bottom = 0, left = 0} = props.insets ?? {};
  const margin = Math.min(FIT_MARGIN, size.height * FIT_MARGIN_SHARE);
  const clear = {top, right, bottom, left, ...props.fitInsets};
  const {camera, setCamera, move} = useCamera(props.camera, size, {
    top: clear.top + margin,
    right: clear.right + FIT_MARGIN,
    bottom: clear.bottom + margin + SCALE_BAR_HEIGHT,
    left: clear.left + FIT_MARGIN,
  });
  const [restingCamera, setRestingCamera] = useState(camera);
  const viewport = useMemo(() => ({...camera, ...size}), [camera, size]);
  const settled = useMemo(
    () => ({...restingCamera, ...size}),
    [restingCamera, size],
  );

  const surface = useRef<SurfaceHandle>(null);
  const drawings = useDrawings(viewport, props.lines, props.circles);
  const coverage = useCoverage(surface, settled);

  const surveyed = coverage === 'surveyed';
  const onSettle = useEffectEvent(() =>
    props.onSettle?.({viewport: settled, surveyed}),
  );
  useEffect(() => onSettle(), [settled, surveyed]);

  // The handlers never change, so a replay's frames leave the map itself alone.
  const latest = useRef({props, viewport});
  latest.current = {props, viewport};
  const [handlers] = useState(() => ({
    onMove: setCamera,
    onSettle: (resting: Camera) => {
      setCamera(resting);
      setRestingCamera(resting);
    },
    onPan: () => latest.current.props.onPan?.(),
    onPress: (position: LatLon) => {
      const {props: now, viewport: shown} = latest.current;
      const marker = markerAt(position, now.markers ?? [], projectionOf(shown));
      return marker ? marker.onPress?.() : now.onPress?.(position);
    },
  }));

  return (
    <>
      <Surface
        ref={surface}
        move={move}
        interactive={interactive}
        {...drawings}
        {...handlers}
      />
      <Projected viewport={viewport}>
        <MarkerLayer size={size} markers={markers}>
          {props.children}
        </MarkerLayer>
        {props.overlay}
      </Projected>
      <Furniture
        camera={camera}
        coverage={coverage}
        quietNotice={props.quietNotice}
        {...{top, right, bottom, left}}
      />
    </>
  );
};
