import {providerSheet} from '../../providers';

const sheet = providerSheet();

let configured;

export const GoogleSignin = {
  configure: options => (configured = options),
  hasPlayServices: async () => true,
  signIn: async () => {
    const token = await sheet();
    // Android gives no token without a web client id.
    const idToken = configured.webClientId ? token : null;
    return token
      ? {type: 'success', data: {idToken}}
      : {type: 'cancelled', data: null};
  },
  signOut: async () => null,
};
