export {changeMe, meSubject, refreshMe, selectMe} from './me';
export {chooseServer, serverUrlOf} from './serverAddress';
export {signInWithEmail, signInWithProvider} from './signIn';
export {eraseAccountFromPhone, signOut} from './signOut';
