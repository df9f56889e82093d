import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export const REFRESH_TOKEN_IN_COOKIE: boolean = false;

const service = 'sailtrack.session';

export const readSecret = async () => {
  const entry = await getGenericPassword({service});
  return entry ? entry.password : null;
};

export const writeSecret = async (secret: string) => {
  await setGenericPassword('session', secret, {
    service,
    // Readable with the screen locked, when uploads go on, and left out of backups.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
};

export const eraseSecret = async () => {
  await resetGenericPassword({service});
};
