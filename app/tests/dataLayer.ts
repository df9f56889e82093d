// What the tests call, as one module for each launch to load afresh.
export * from '../services/library';
export * from '../services/outbox';
export * from '../services/privacy';
export * from '../services/session';
export * from '../store/outbox';
export * from '../store/session';
export * from '../store/settings';
