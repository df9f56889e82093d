export {AsOthersNotice} from './AsOthersNotice';
export {SailOwner} from './SailOwner';
export {SharingOffers} from './SharingOffers';
export {SharingRows} from './SharingRows';
export {UncoveredEnds} from './UncoveredEnds';
export {useSharing} from './useSharing';
