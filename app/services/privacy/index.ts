export {coverOf, type ExposedEnd, findEnds, type SailEnds} from './ends';
export {groundNear} from './ground';
export {hideEnds, planToHide} from './hideEnds';
export {savingBehindCheck} from './laterCheck';
export {hiddenIfAdded, myZoneSettings, offsetAt} from './offsets';
export {useSailCut} from './useSailCut';
