export {ChartMap} from './ChartMap';
export {Coastline} from './Coastline';
export {MarkerGlyphs} from './MarkerGlyph';
export {useProjection} from './projection';
export {clampZoom} from './surfaceTypes';
export {linePath, TrackPicture} from './TrackPicture';
export type * from './types';
