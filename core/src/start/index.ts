export * from './approach';
export * from './countdown';
export * from './favouredEnd';
export * from './lineFrame';
export * from './sameStart';
export * from './types';
