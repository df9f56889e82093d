export * from './emoji';
export * from './metrics';
export type {Palette} from './palettes';
export * from './theme';
