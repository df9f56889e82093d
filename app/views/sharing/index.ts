export {SharingOffers} from './SharingOffers';
export {useSharing} from './useSharing';
