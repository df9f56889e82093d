import {nativeCalls, phone} from '../phone';

const native = nativeCalls();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const getGenericPassword = native(
  ({service}) =>
    phone.keychain.has(service) && {password: phone.keychain.get(service)},
);

export const setGenericPassword = native((username, password, {service}) => {
  phone.keychain.set(service, password);
  return {service};
});

export const resetGenericPassword = native(({service}) =>
  phone.keychain.delete(service),
);
