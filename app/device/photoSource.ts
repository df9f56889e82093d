/** A photo is a link from the server, a temporary address from the picker, or the path of a kept file. */
export const photoKind = (source: string) => {
  if (/^https?:/.test(source)) {
    return 'link';
  }
  return /^[a-z]+:/.test(source) ? 'picked' : 'kept';
};
