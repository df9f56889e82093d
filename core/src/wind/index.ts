export * from './angles';
export * from './estimate';
export * from './wind';
