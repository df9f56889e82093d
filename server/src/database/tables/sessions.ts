export interface SessionTables {
  sessions: {
    id: string;
    userId: string;
    refreshHash: string;
    expiresAt: string;
  };
  /** What is left of a deleted account's sessions: enough to tell its other phones, and no more. */
  deletedSessions: {refreshHash: string; expiresAt: string};
  sessionTokens: {hash: string; sessionId: string; expiresAt: string};
}
