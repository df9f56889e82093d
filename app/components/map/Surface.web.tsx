import {memo, useEffect, useImperativeHandle, useRef, useState} from 'react';
import type {BrowserMap} from './browserMap.web';
import type {SurfaceProps} from './surfaceTypes';

const FETCH_AHEAD_MS = 2000;

const loadLibrary = () => import('./browserMap.web');

// MapLibre stays out of the first screen's way, but must be here before the connection goes.
setTimeout(() => navigator.onLine && loadLibrary(), FETCH_AHEAD_MS);

const fill = {position: 'absolute', inset: 0} as const;

export const Surface = memo((props: SurfaceProps) => {
  const {ref, mapStyle, grid, shapes, move, interactive} = props;
  const container = useRef<HTMLDivElement>(null);
  const latest = useRef(props);
  latest.current = props;
  const [map, setMap] = useState<BrowserMap>();

  useEffect(() => {
    const opening = loadLibrary()
      .then(({openMap}) => {
        const element = container.current;
        return element ? openMap(element, () => latest.current) : undefined;
      })
      // With no WebGL the markers are still drawn, under the "unavailable" banner.
      .catch(() => undefined);
    void opening.then(setMap);
    return () => void opening.then(opened => opened?.close());
  }, []);

  useImperativeHandle(ref, () => ({
    draws: async (point, layers) => map?.draws(point, layers) ?? false,
  }));

  useEffect(() => map?.restyle(), [map, mapStyle, grid, shapes]);
  useEffect(() => map?.moveTo(move), [map, move]);
  useEffect(() => map?.setInteractive(interactive), [map, interactive]);

  return <div ref={container} style={fill} />;
});
