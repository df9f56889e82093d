export {ChartMap} from './ChartMap';
export {Coastline} from './Coastline';
export {MarkerGlyph, MarkerGlyphs} from './MarkerGlyph';
export {useProjection} from './projection';
export {clampZoom} from './surfaceTypes';
export {linePath, TrackPicture} from './TrackPicture';
export type * from './types';
export {useCoast} from './useCoast';
export {useSize} from './useSize';
