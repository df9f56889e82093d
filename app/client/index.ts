export * from './account';
export * from './failure';
export * from './http';
export * from './request';
export {sessionToken} from './tokens';
