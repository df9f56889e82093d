export {changeMe, meSubject, refreshMe, selectMe, syncMe} from './me';
export {chooseServer, serverUrlOf} from './serverAddress';
export {signInWithEmail, signInWithProvider} from './signIn';
export {eraseAccountFromPhone, signOut} from './signOut';
