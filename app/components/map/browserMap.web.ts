import 'maplibre-gl/dist/maplibre-gl.css';
import {wrap180} from '@sailtrack/core/geo';
import {
  type GeoJSONSource,
  type LngLat,
  Map,
  prewarm,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {flushSync} from 'react-dom';
import {failureCount, transformRequest} from './browserTiles.web';
import {DETAIL} from './style/chartStyle';
import {DRAWING_TOLERANCE} from './style/drawingLayers';
import {
  type CameraMove,
  MAX_ZOOM,
  MIN_ZOOM,
  type SurfaceProps,
} from './surfaceTypes';

const RETRY_MS = 3000;

setWorkerUrl(workerUrl);
prewarm();

const positionOf = ({lat, lng}: LngLat) => ({lat, lon: wrap180(lng)});

const wholeStyle = ({mapStyle, grid, shapes}: SurfaceProps) => {
  const style: StyleSpecification = {
    ...mapStyle,
    sources: {...mapStyle.sources},
    layers: [...mapStyle.layers],
  };
  for (const {id, data, layers, beforeId} of [grid, shapes]) {
    const index = style.layers.findIndex(layer => layer.id === beforeId);
    style.sources[id] = {type: 'geojson', data, tolerance: DRAWING_TOLERANCE};
    style.layers.splice(beforeId ? index : style.layers.length, 0, ...layers);
  }
  return style;
};

/** MapLibre GL JS, kept in step with whatever `props` gives. */
export const openMap = (container: HTMLElement, props: () => SurfaceProps) => {
  let shown = props();
  let styleLoaded = false;
  const map = new Map({
    container,
    style: wholeStyle(shown),
    center: shown.move.center,
    zoom: shown.move.zoom,
    bearing: shown.move.bearingDeg ?? 0,
    // Or a chart turned to a wind near north would spring back after each drag.
    bearingSnap: 0,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    fadeDuration: 0,
    transformRequest,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // The frame round it carries the name, in the sailor's language.
  map.getCanvas().removeAttribute('aria-label');
  map.getCanvas().removeAttribute('role');
  map.getCanvas().style.outline = 'none';

  const restyle = () => {
    const next = props();
    if (!styleLoaded) {
      return;
    }
    if (next.mapStyle !== shown.mapStyle) {
      map.setStyle(wholeStyle(next));
    } else {
      [next.grid, next.shapes]
        .filter(drawing => drawing !== shown.grid && drawing !== shown.shapes)
        .forEach(({id, data}) =>
          map.getSource<GeoJSONSource>(id)?.setData(data),
        );
    }
    shown = next;
  };

  const camera = () => ({
    center: positionOf(map.getCenter()),
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
  });

  let moved = true;
  map.on('move', () => (moved = true));
  // In the frame that drew the chart, or the markers would trail behind it.
  map.on('render', () => {
    if (moved) {
      moved = false;
      flushSync(() => props().onMove(camera()));
    }
  });
  map.on('movestart', event => event.originalEvent && props().onPan());
  map.on('moveend', () => props().onSettle(camera()));
  map.on('click', event => props().onPress(positionOf(event.lngLat)));
  map.once('style.load', () => {
    styleLoaded = true;
    restyle();
  });
  // A tile that cannot be fetched is an everyday thing at sea: the grid and the banner tell it.
  map.on('error', event => 'sourceId' in event || console.error(event.error));

  // MapLibre Native tries a failed tile again by itself; GL JS does not.
  let failuresSeen = failureCount();
  const retrying = setInterval(() => {
    if (styleLoaded && navigator.onLine && failuresSeen !== failureCount()) {
      failuresSeen = failureCount();
      map.refreshTiles(DETAIL);
    }
  }, RETRY_MS);

  return {
    restyle,
    moveTo: ({center, zoom, bearingDeg = 0, durationMs}: CameraMove) =>
      void map.easeTo({
        center,
        zoom,
        bearing: bearingDeg,
        duration: durationMs,
      }),
    setInteractive: (interactive: boolean) => {
      container.inert = !interactive;
    },
    draws: (point: [number, number], layers: string[]) =>
      styleLoaded && map.queryRenderedFeatures(point, {layers}).length > 0,
    close: () => {
      clearInterval(retrying);
      map.remove();
    },
  };
};

export type BrowserMap = ReturnType<typeof openMap>;
