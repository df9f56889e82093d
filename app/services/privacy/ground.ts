import {groundRound} from '@sailtrack/core/chart';
import type {LatLon} from '@sailtrack/core/geo';
import {loadCoast} from '../../client/coastTiles';
import {currentAccount} from '../../store/currentAccount';

/** Without the chart the rules only hide more, so a poor connection is not waited for. */
const CHART_PATIENCE_MS = 4000;

export const groundNear = (places: LatLon[]) =>
  groundRound(places, tile =>
    Promise.race([
      loadCoast(currentAccount().serverUrl, tile),
      new Promise<undefined>(resolve =>
        setTimeout(() => resolve(undefined), CHART_PATIENCE_MS),
      ),
    ]),
  );
