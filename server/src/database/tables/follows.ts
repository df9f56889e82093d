export interface FollowTables {
  follows: {
    followerId: string;
    followeeId: string;
    status: 'pending' | 'accepted';
    createdAt: string;
  };
  blocks: {blockerId: string; blockedId: string; createdAt: string};
}
