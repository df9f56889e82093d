export {changeMe, meSubject, refreshMe, selectMe, syncMe} from './me';
export {signInWithEmail} from './signIn';
export {eraseAccountFromPhone, signOut} from './signOut';
