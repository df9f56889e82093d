import type {SharedFile} from './share';

const download = async ({uri, name}: SharedFile): Promise<void> =>
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();

/** A browser with no share sheet, or one that will not take this kind of file, downloads it. */
export const shareFile = async (file: SharedFile): Promise<void> => {
  const files = [
    new File([await (await fetch(file.uri)).blob()], file.name, {
      type: file.type,
    }),
  ];
  if (!navigator.canShare?.({files})) {
    return download(file);
  }
  await navigator
    .share({files})
    .catch(error => (error.name === 'AbortError' ? undefined : download(file)));
};

export const shareLink =
  'share' in navigator
    ? (url: string) =>
        navigator.share({url}).catch(error => {
          if (error.name !== 'AbortError') {
            throw error;
          }
        })
    : null;

export const saveImage = download;
