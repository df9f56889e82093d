import {Platform} from 'react-native';
import {providerSheet} from '../providers';

const sheet = providerSheet();

let started = false;
let token = null;

export const Settings = {initializeSDK: () => (started = true)};

export const LoginManager = {
  logInWithPermissions: async (permissions, tracking, nonce) => {
    if (!started) {
      throw new Error('The SDK has not been initialized.');
    }
    token = await sheet(Platform.OS === 'ios' ? nonce : undefined);
    return {isCancelled: !token};
  },
  logOut: () => (token = null),
};

export const AuthenticationToken = {
  getAuthenticationTokenIOS: async () =>
    token && Platform.OS === 'ios' ? {authenticationToken: token} : null,
};

/** A limited login, which iOS uses, gives no access token. */
export const AccessToken = {
  getCurrentAccessToken: async () =>
    token && Platform.OS === 'android' ? {accessToken: token} : null,
};
