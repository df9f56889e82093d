export {ChartMap} from './ChartMap';
export {Coastline} from './Coastline';
export {Glyph, MarkerGlyphs} from './MarkerGlyph';
export {Projected} from './Projected';
export {linePath, useBearing, useProjection} from './projection';
export {clampZoom} from './surfaceTypes';
export {TrackPicture} from './TrackPicture';
export type * from './types';
