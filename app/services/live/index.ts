export * from './joining';
export * from './useLiveRace';
