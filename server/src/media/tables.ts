export interface MediaTables {
  /** The picture itself is a file in the data folder, named by this id. */
  media: {id: string; userId: string; createdAt: string};
}
