import type {Provider} from '@sailtrack/core/api/accounts';

export interface ProviderTables {
  identities: {
    provider: Provider;
    subject: string;
    userId: string;
    clientId: string;
    /** Apple's refresh token, kept only to revoke it. */
    revocationToken: string | null;
  };
  appleRevocations: {token: string; clientId: string; expiresAt: string};
}
