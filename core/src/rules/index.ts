export * from './fence';
export * from './geo';
export * from './recipients';
