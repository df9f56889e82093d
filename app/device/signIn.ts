import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import type {Provider, ProviderSignIn} from '@sailtrack/core/api/accounts';
import {Platform} from 'react-native';
import {
  AccessToken,
  AuthenticationToken,
  LoginManager,
  Settings,
} from 'react-native-fbsdk-next';
import config from '../build.config.json';
import {newId} from '../helpers/id';

type Proof = Omit<ProviderSignIn, 'provider' | 'idToken'> & {
  idToken: string | null | undefined;
};

const onIos = Platform.OS === 'ios';

const fullName = (...parts: (string | null | undefined)[]) =>
  parts.filter(Boolean).join(' ') || undefined;

const askAppleOnIos = async (nonce: string): Promise<Proof> => {
  const reply = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME],
    nonce,
  });
  return {
    idToken: reply.identityToken,
    nonce,
    authorizationCode: reply.authorizationCode ?? undefined,
    displayName: fullName(
      reply.fullName?.givenName,
      reply.fullName?.familyName,
    ),
  };
};

const askAppleOnAndroid = async (nonce: string): Promise<Proof> => {
  appleAuthAndroid.configure({
    clientId: config.appleServiceId,
    // Apple wants a registered address, but the library's web view stops before loading it.
    redirectUri: `${config.serverUrl}/auth/apple`,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.NAME,
    nonce,
  });
  const {id_token, code, user} = await appleAuthAndroid.signIn();
  return {
    idToken: id_token,
    nonce,
    authorizationCode: code,
    displayName: fullName(user?.name?.firstName, user?.name?.lastName),
  };
};

const askApple = (nonce: string) =>
  (onIos ? askAppleOnIos : askAppleOnAndroid)(nonce).catch(error => {
    const cancelled = onIos
      ? error.code === appleAuth.Error.CANCELED
      : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
    if (!cancelled) {
      throw error;
    }
    return null;
  });

/** The library's free edition takes no nonce. */
const askGoogle = async (): Promise<Proof | null> => {
  GoogleSignin.configure({
    webClientId: config.googleWebClientId || undefined,
    iosClientId: config.googleIosClientId,
  });
  await GoogleSignin.hasPlayServices({showPlayServicesUpdateDialog: true});
  const reply = await GoogleSignin.signIn();
  // Our own session takes over, and the next sign-in offers the choice of accounts again.
  await GoogleSignin.signOut();
  return reply.type === 'success' ? {idToken: reply.data.idToken} : null;
};

const askFacebook = async (nonce: string): Promise<Proof | null> => {
  // Started only now, so that it hears nothing of sailors who never choose it.
  Settings.initializeSDK();
  const {isCancelled} = await LoginManager.logInWithPermissions(
    ['public_profile'],
    'limited',
    nonce,
  );
  if (isCancelled) {
    return null;
  }
  const proof = onIos
    ? {
        idToken: (await AuthenticationToken.getAuthenticationTokenIOS())
          ?.authenticationToken,
        nonce,
      }
    : {idToken: (await AccessToken.getCurrentAccessToken())?.accessToken};
  LoginManager.logOut();
  return proof;
};

const ASK = {apple: askApple, google: askGoogle, facebook: askFacebook};

/** Whether this build has the provider's keys. */
export const canAskProvider = (provider: Provider): boolean =>
  ({
    apple: onIos || config.appleServiceId !== '',
    google:
      (onIos ? config.googleIosClientId : config.googleWebClientId) !== '',
    facebook: config.facebookAppId !== '',
  })[provider];

/** Runs the provider's own sign-in. `null` when the sailor backs out. */
export const askProvider = async (
  provider: Provider,
): Promise<ProviderSignIn | null> => {
  const proof = await ASK[provider](newId());
  if (!proof) {
    return null;
  }
  if (!proof.idToken) {
    throw new Error(`${provider} gave no token.`);
  }
  return {...proof, idToken: proof.idToken, provider};
};
