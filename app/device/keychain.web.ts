// Any script on a page can read what the page stores. So the session token stays in memory, and
// the server keeps the refresh token in an HttpOnly cookie.

export const REFRESH_TOKEN_IN_COOKIE: boolean = true;

let kept: string | null = null;

export const readSecret = async () => kept;

export const writeSecret = async (secret: string) => {
  kept = secret;
};

export const eraseSecret = async () => {
  kept = null;
};
