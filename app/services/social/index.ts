export * from './posts';
export * from './relations';
export * from './useSailor';
export * from './useShownPosts';
export * from './answers';
export * from './useAnswers';
