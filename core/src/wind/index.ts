export * from './angles';
export {alignedWind, type PointingAngles, pointingIn} from './pointing';
export * from './findWinds';
export * from './wind';
