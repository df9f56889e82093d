export * from './countdown';
export * from './line';
export {forgetStaleSetup} from './setup';
export * from './signals';
