export type {Racing} from './racing';
export * from './season';
export * from './summary';
