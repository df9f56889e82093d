import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecretName} from './keychain.types';

export const REFRESH_TOKEN_IN_COOKIE: boolean = false;

const serviceOf = (name: SecretName) => `sailtrack.${name}`;

export const readSecret = async (name: SecretName) => {
  const entry = await getGenericPassword({service: serviceOf(name)});
  return entry ? entry.password : null;
};

export const writeSecret = async (name: SecretName, secret: string) => {
  await setGenericPassword(name, secret, {
    service: serviceOf(name),
    // Readable with the screen locked, when uploads go on, and left out of backups.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
};

export const eraseSecret = async (name: SecretName) => {
  await resetGenericPassword({service: serviceOf(name)});
};
