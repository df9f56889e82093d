import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  type LngLat,
  Map,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import {wrap180} from '@sailtrack/core/geo';
import {memo, useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {type Drawing, DRAWING_TOLERANCE} from './style/drawingLayers';
import {
  type CameraMove,
  MAX_ZOOM,
  MIN_ZOOM,
  type SurfaceProps,
} from './surfaceTypes';

const positionOf = ([lon, lat]: LngLat) => ({lat, lon: wrap180(lon)});

const cameraOf = ({center, zoom, bearing}: ViewState) => ({
  center: positionOf(center),
  zoom,
  bearingDeg: bearing,
});

const stopOf = ({center, zoom, bearingDeg = 0}: CameraMove) => ({
  center: [center.lon, center.lat] satisfies LngLat,
  zoom,
  bearing: bearingDeg,
});

const DrawingSource = memo(({id, data, layers, beforeId}: Drawing) => (
  <GeoJSONSource id={id} data={data} tolerance={DRAWING_TOLERANCE}>
    {layers.map(layer => (
      <Layer key={layer.id} {...layer} beforeId={beforeId} />
    ))}
  </GeoJSONSource>
));

export const Surface = memo(
  ({ref, mapStyle, grid, shapes, move, interactive, ...on}: SurfaceProps) => {
    const map = useRef<MapRef>(null);
    const camera = useRef<CameraRef>(null);
    const [firstStop] = useState(() => stopOf(move));
    // Until the style has loaded there is no native map to call.
    const [loaded, setLoaded] = useState(false);

    useImperativeHandle(ref, () => ({
      draws: async (point, layers) =>
        loaded &&
        !!(await map.current?.queryRenderedFeatures(point, {layers}))?.length,
    }));

    useEffect(() => {
      if (loaded) {
        camera.current?.easeTo({...stopOf(move), duration: move.durationMs});
      }
    }, [loaded, move]);

    return (
      <Map
        ref={map}
        style={StyleSheet.absoluteFill}
        mapStyle={mapStyle}
        // A surface view would not scroll, fade or clip with the screen round it.
        androidView="texture"
        attribution={false}
        logo={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        dragPan={interactive}
        touchZoom={interactive}
        doubleTapZoom={interactive}
        doubleTapHoldZoom={interactive}
        onDidFinishLoadingStyle={() => setLoaded(true)}
        onRegionWillChange={({nativeEvent}) =>
          nativeEvent.userInteraction && on.onPan()
        }
        onRegionIsChanging={({nativeEvent}) => on.onMove(cameraOf(nativeEvent))}
        onRegionDidChange={({nativeEvent}) =>
          on.onSettle(cameraOf(nativeEvent))
        }
        onPress={({nativeEvent}) => on.onPress(positionOf(nativeEvent.lngLat))}>
        <Camera
          ref={camera}
          initialViewState={firstStop}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
        />
        <DrawingSource {...grid} />
        <DrawingSource {...shapes} />
      </Map>
    );
  },
);
