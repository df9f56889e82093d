export * from './calendar';
export * from './course';
export * from './eventStart';
export type {RaceFix} from './hop';
export * from './progress';
export * from './replay';
export * from './results';
export * from './simulateRace';
export * from './standings';
