import {PixelRatio, Platform, type View} from 'react-native';
import {captureRef} from 'react-native-view-shot';

/** A view as a temporary PNG of that many pixels, transparent wherever nothing is drawn. */
export const capturePng = async (
  view: View,
  {width, height}: {width: number; height: number},
): Promise<string> => {
  // iOS takes the size in points and gives a bare path; Android takes pixels and gives an address.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const file = await captureRef(view, {
    format: 'png',
    width: width / scale,
    height: height / scale,
  });
  return file.startsWith('/') ? `file://${file}` : file;
};
