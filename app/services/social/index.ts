export * from './posts';
export * from './relations';
export * from './useSailor';
export * from './useShownPosts';
