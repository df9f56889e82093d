export * from './angles';
export {curveThrough, type WindCurve} from './curve';
export * from './estimate';
