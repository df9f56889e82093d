/** The tokens in use, or those of sessions that the server has yet to end. */
export type SecretName = 'session' | 'unrevoked';
