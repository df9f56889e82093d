import {launchImageLibrary} from 'react-native-image-picker';

const MAX_SIDE_PX = 2048;

/**
 * Lets the user choose photos; none when they cancel. A browser, and Android before 13, let them
 * choose more than `limit`. The addresses suit an `Image` but are temporary: `keepFile` one that
 * must outlive the app.
 */
export const pickPhotos = async (limit = 1): Promise<string[]> => {
  const {assets = [], errorCode} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    // A quality below 1 makes the phone hand over JPEG. The server cannot read HEIC.
    quality: 0.8,
    maxWidth: MAX_SIDE_PX,
    maxHeight: MAX_SIDE_PX,
  });
  if (errorCode) {
    throw new Error(`The photo picker failed: ${errorCode}`);
  }
  return assets.flatMap(({uri}) => uri ?? []);
};
