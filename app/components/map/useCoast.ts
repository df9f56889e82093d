import {
  COAST_EXTENT,
  type CoastTile,
  HARBOUR_ZOOM,
  tilesIn,
  type Viewport,
  visibleBox,
  worldPx,
} from '@sailtrack/core/chart';
import {clamp} from '@sailtrack/core/maths';
import {useEffect, useMemo, useState} from 'react';
import {keptCoast, loadCoast} from '../../client/coastTiles';
import {selectOnline} from '../../store/network';
import {selectServerUrl} from '../../store/session';
import {useStoreState} from '../../store/store';

interface PlacedCoast {
  paths: CoastTile;
  /** Where the tile's corner lies on the screen, and the points to each of its units. */
  x: number;
  y: number;
  scale: number;
}

const placedTiles = (viewport: Viewport) => {
  const z = clamp(Math.floor(viewport.zoom), 0, HARBOUR_ZOOM);
  const box = visibleBox(viewport);
  const px = worldPx(viewport.zoom);
  return tilesIn(box, z).map(tile => ({
    tile,
    x: (tile.column / 2 ** z - box.left) * px,
    y: (tile.y / 2 ** z - box.top) * px,
    scale: px / 2 ** z / COAST_EXTENT,
  }));
};

/** The coast in a viewport: `null` while it loads, and none of it unless all of it came. */
export const useCoast = (viewport: Viewport): PlacedCoast[] | null => {
  const serverUrl = useStoreState(selectServerUrl);
  const online = useStoreState(selectOnline);
  const {zoom, width, height} = viewport;
  const {lat, lon} = viewport.center;
  const places = useMemo(
    () => placedTiles({center: {lat, lon}, zoom, width, height}),
    [lat, lon, zoom, width, height],
  );
  const [loaded, setLoaded] = useState<{
    places: typeof places;
    tiles: (CoastTile | undefined)[];
  }>();

  useEffect(() => {
    let wanted = true;
    void Promise.all(places.map(({tile}) => loadCoast(serverUrl, tile))).then(
      tiles => wanted && setLoaded({places, tiles}),
    );
    return () => void (wanted = false);
  }, [places, serverUrl, online]);

  const done = loaded?.places === places;
  const coast = places.flatMap(({tile, ...place}, i) => {
    const paths = done ? loaded.tiles[i] : keptCoast(serverUrl, tile);
    return paths ? [{paths, ...place}] : [];
  });
  if (coast.length === places.length) {
    return coast;
  }
  return done ? [] : null;
};
