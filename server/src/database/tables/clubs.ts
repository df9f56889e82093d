export interface ClubTables {
  clubs: {
    id: string;
    name: string;
    /** The name without case or accents. */
    searchName: string;
  };
  clubAdmins: {clubId: string; userId: string};
}
