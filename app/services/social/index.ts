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
  selectRelations,
} from './relations';
export * from './useSailor';
export {useShownPosts} from './useShownPosts';
