/** `null` for text that is not JSON. */
export const parseJson = <Value>(text: string | null): Value | null => {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
};
