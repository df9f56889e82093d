export {pickDocuments} from '../../device/documents';
export * from './defaultTitle';
export * from './importDocuments';
export {claimOtherBoat} from './keepOuting';
export * from './sample';
