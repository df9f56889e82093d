export * from './angles';
export {type PointingAngles, pointingIn} from './estimate';
export * from './findWinds';
export * from './wind';
