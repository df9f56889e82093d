export {pickDocument} from '../../device/documents';
export * from './defaultTitle';
export * from './importDocument';
export * from './sample';
