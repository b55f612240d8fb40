export * from './camera';
export * from './clusters';
export * from './picking';
export * from './pins';
export * from './positions';
export * from './roster';
export * from './search';
export * from './targeting';
