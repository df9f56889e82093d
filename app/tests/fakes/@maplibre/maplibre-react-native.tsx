import {createContext, useContext, useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';
import {nativeCalls, phone} from '../../phone';

// Draws nothing. A test finds what the map was given in the props of `map`, `source-<id>` and `layer-<id>`.

const native = nativeCalls();
const MapEvents = createContext<Record<string, (event: object) => void>>({});

const packs = () => (phone.kept.chartPacks ??= new globalThis.Map());

export const Map = ({ref, children, ...props}) => {
  useImperativeHandle(ref, () => ({
    queryRenderedFeatures: native((_point, {layers}) => {
      const saved = [...packs().values()].some(pack => pack.percentage === 100);
      return layers.includes('sea') && (phone.online || saved) ? [{}] : [];
    }),
  }));
  const {onDidFinishLoadingStyle} = props;
  useEffect(() => onDidFinishLoadingStyle(), [onDidFinishLoadingStyle]);
  return (
    <View testID="map" {...props}>
      <MapEvents value={props}>{children}</MapEvents>
    </View>
  );
};

export const Camera = ({ref}) => {
  const map = useContext(MapEvents);
  useImperativeHandle(ref, () => ({
    easeTo: ({center, zoom, bearing}) => {
      phone.kept.chartBearingDeg = bearing;
      map.onRegionDidChange({
        nativeEvent: {center, zoom, bearing, userInteraction: false},
      });
    },
  }));
  return null;
};

export const GeoJSONSource = ({id, ...props}) => (
  <View testID={`source-${id}`} {...props} />
);

export const Layer = ({id, ...props}) => (
  <View testID={`layer-${id}`} {...props} />
);

const listeners = new globalThis.Map();

const statusOf = id => {
  const {percentage} = packs().get(id);
  const state = percentage === 100 ? 'complete' : 'active';
  return {id, state, percentage, completedResourceSize: percentage * 10_000};
};

/** A download goes on only while the app runs, and says so each time the connection fails it. */
const download = native(id => {
  const [onProgress, onError] = listeners.get(id) ?? [];
  if (!phone.online) {
    onError?.(packOf(id), {
      id,
      message: 'The connection appears to be offline.',
    });
    return;
  }
  for (const percentage of [40, 100]) {
    packs().get(id).percentage = percentage;
    onProgress?.(packOf(id), statusOf(id));
  }
});

const packOf = id => ({
  id,
  ...packs().get(id).options,
  status: native(() => statusOf(id)),
  resume: native(() => void download(id)),
});

export const OfflineManager = {
  createPack: native((options, ...both) => {
    const id = `pack-${Math.random()}`;
    packs().set(id, {options, percentage: 0});
    listeners.set(id, both);
    return packOf(id);
  }),
  getPacks: native(() => [...packs().keys()].map(packOf)),
  getPack: native(packOf),
  deletePack: native(id => void packs().delete(id)),
  addListener: native((id, ...both) => void listeners.set(id, both)),
  removeListener: id => listeners.delete(id),
};
