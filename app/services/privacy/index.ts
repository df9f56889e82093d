export {useSailCut} from './useSailCut';
export {selectMyCircles} from './circles';
