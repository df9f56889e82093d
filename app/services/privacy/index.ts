export {useSailCut} from './useSailCut';
export {groundNear} from './ground';
export {guestZones, hiddenIfAdded, offsetAt} from './offsets';
