export * from './screens';
export * from './theme';
export * from './trades';
