export {changeMe, meSubject, refreshMe, selectMe} from './me';
export {changePreferences} from './preferences';
export {chooseServer, serverUrlOf} from './serverAddress';
export {signInWithEmail, signInWithProvider} from './signIn';
export {eraseAccountFromPhone, signOut} from './signOut';
export {addZone, deleteZone, putZone, selectZones} from './zones';
