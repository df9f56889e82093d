export {useSailCut} from './useSailCut';
