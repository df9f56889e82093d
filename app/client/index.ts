export * from './account';
export * from './failure';
export * from './http';
export * from './request';
export * from './savedReplies';
export {sessionToken} from './tokens';
