export * from './audioFrame';
export * from './events';
export * from './fields';
export * from './inputs';
export * from './limits';
export * from './positionFrame';
export * from './records';
export * from './routes';
