import type {SecretName} from './keychain.types';

// Any script on a page can read what the page stores. So the session token stays in memory, and
// the server keeps the refresh token in an HttpOnly cookie.

export const REFRESH_TOKEN_IN_COOKIE: boolean = true;

const kept = new Map<SecretName, string>();

export const readSecret = async (name: SecretName) => kept.get(name) ?? null;

export const writeSecret = async (name: SecretName, secret: string) => {
  kept.set(name, secret);
};

export const eraseSecret = async (name: SecretName) => {
  kept.delete(name);
};
