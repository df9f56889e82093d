import {nativeCalls, phone} from './phone';

/** What the sailor does in a provider's sheet: accepts, giving this token, or backs out. */
export const answerProvider = (
  tokenFor: ((nonce?: string) => unknown) | null,
) => {
  phone.kept.provider = tokenFor;
};

export const providerSheet = () =>
  nativeCalls()(nonce => phone.kept.provider?.(nonce) ?? null);
