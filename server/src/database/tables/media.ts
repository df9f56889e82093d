export interface MediaTables {
  /** The picture itself is a file in the data folder, named by this id. */
  media: {
    id: string;
    /** `null` once the photo is to be deleted. The row goes after the file, so no file is forgotten. */
    userId: string | null;
    createdAt: string;
  };
}
