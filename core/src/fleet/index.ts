export * from './compareFleet';
export * from './findings';
export * from './losses';
export * from './report';
export * from './sideBySide';
export {MIN_FLEET} from './standing';
export {completed, type Steps} from './steps';
export * from './texts';
export * from './types';
