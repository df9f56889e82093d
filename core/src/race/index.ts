export * from './course';
export {type RaceFix, ROUNDING_RADIUS_M} from './hop';
export * from './progress';
export * from './replay';
export * from './results';
export * from './simulateRace';
export * from './standings';
