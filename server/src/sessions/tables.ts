export interface SessionTables {
  sessions: {
    id: string;
    userId: string;
    refreshHash: string;
    expiresAt: string;
  };
  sessionTokens: {hash: string; sessionId: string; expiresAt: string};
}
