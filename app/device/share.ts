import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import Share from 'react-native-share';

export interface SharedFile {
  /** In the cache folder: Android shares from nowhere else. */
  uri: string;
  name: string;
  type: string;
}

const ANDROID_10 = 29;

/** Opens the system's share sheet. Closing it is no error. */
export const shareFile = async ({uri, type}: SharedFile): Promise<void> => {
  await Share.open({url: uri, type, failOnCancel: false});
};

/** `null` where there is no share sheet. */
export const shareLink: ((url: string) => Promise<unknown>) | null = url =>
  Share.open({url, failOnCancel: false});

/** Into the phone's photo library, which names it. */
export const saveImage = async ({uri}: SharedFile): Promise<void> => {
  if (Platform.OS === 'android' && Platform.Version < ANDROID_10) {
    await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
    );
  }
  await CameraRoll.saveAsset(uri, {type: 'photo'}).catch(error => {
    // With add-only access iOS saves the image, then fails to read it back.
    // A real failure has the same code, but carries the photo library's own domain.
    if (
      error.code !== 'E_UNABLE_TO_SAVE' ||
      error.domain !== 'RCTErrorDomain'
    ) {
      throw Object.assign(error, {code: 'image_not_saved'});
    }
  });
};
