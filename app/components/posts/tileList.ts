/** Tiles are tall and costly, so a list draws few ahead and loads its next page early. */
export const TILE_LIST = {
  initialNumToRender: 3,
  maxToRenderPerBatch: 3,
  windowSize: 7,
  onEndReachedThreshold: 3,
  keyExtractor: ({id}: {id: string}) => id,
};
