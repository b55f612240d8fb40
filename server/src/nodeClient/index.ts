export * from './localAccount';
export * from './nodeApi';
export * from './nodeRadio';
export * from './tapeMicrophone';
