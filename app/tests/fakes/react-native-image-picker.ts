import {nativeCalls, phone} from '../phone';

/** What the user will pick next time, as the photos' bytes. With nothing set, they cancel. */
export const choosePhotos = (...photos: Buffer[]) => {
  phone.kept.chosenPhotos = photos;
};

// As on older Android, the limit is ignored.
export const launchImageLibrary = nativeCalls()(() => {
  const photos = phone.kept.chosenPhotos ?? [];
  phone.kept.chosenPhotos = [];
  const paths = photos.map(bytes => {
    phone.kept.pickCount = (phone.kept.pickCount ?? 0) + 1;
    const path = `/cache/picked-${phone.kept.pickCount}.jpg`;
    phone.files.set(path, bytes);
    return path;
  });
  return photos.length === 0
    ? {didCancel: true}
    : {assets: paths.map(path => ({uri: `file://${path}`, type: 'image/jpg'}))};
});
