import {DETAIL_ZOOM, type Viewport} from '@sailtrack/core/chart';
import {type RefObject, useEffect, useRef, useState} from 'react';
import {useIsVisible} from '../../helpers/visibility';
import {selectOnline} from '../../store/network';
import {useStoreState} from '../../store/store';
import {SURVEYED} from './style/cellLayers';
import {SEA} from './style/chartStyle';
import type {SurfaceHandle} from './surfaceTypes';

/** `awaited`: no tile yet, though one may still come. `surveyed`: an official cell. */
export type Coverage = 'coast' | 'surveyed' | 'awaited' | 'missing';

const LOOK_EVERY_MS = 600;
const LOOKS_BEFORE_MISSING = 12;
/** More than one, since a coarser tile may stand in at first. */
const LOOKS_ONCE_DRAWN = 3;

/** What the middle of the chart shows. MapLibre Native reports no failed tiles, so this looks. */
export const useCoverage = (
  surface: RefObject<SurfaceHandle | null>,
  settled: Viewport,
): Coverage => {
  const [coverage, setCoverage] = useState<Coverage>('coast');
  const misses = useRef(0);
  const visible = useIsVisible();
  const online = useStoreState(selectOnline);

  // A connection that is back gets time to bring the tiles.
  useEffect(() => {
    misses.current = 0;
    setCoverage(before => (before === 'missing' ? 'awaited' : before));
  }, [online]);

  useEffect(() => {
    if (!visible || settled.zoom < DETAIL_ZOOM) {
      setCoverage('coast');
      return;
    }
    const draws = (layers: string[]) =>
      surface.current
        ?.draws([settled.width / 2, settled.height / 2], layers)
        .catch(() => false);
    let hits = 0;
    const timer = setInterval(async () => {
      if (await draws([SEA])) {
        misses.current = 0;
        if (++hits >= LOOKS_ONCE_DRAWN) {
          clearInterval(timer);
        }
        setCoverage((await draws(SURVEYED)) ? 'surveyed' : 'coast');
      } else {
        const late = ++misses.current >= LOOKS_BEFORE_MISSING;
        setCoverage(late ? 'missing' : 'awaited');
      }
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [surface, settled, visible]);

  return coverage;
};
