export {
  deletePost,
  type PostDraft,
  postSubject,
  postTypeOf,
  savePost,
} from './posts';
export {
  changeRelation,
  type RelationAction,
  selectShownSailor,
  selectShownSailors,
  type ShownSailor,
} from './relations';
export * from './useSailor';
export {useShownPosts} from './useShownPosts';
