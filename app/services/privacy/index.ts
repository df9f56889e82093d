export {useSailCut} from './useSailCut';
export {guestZones, hiddenIfAdded, offsetAt} from './offsets';
