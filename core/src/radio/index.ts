export {wasHeardByAll} from './deliveries';
export * from './demo';
export * from './timeStretcher';
export * from './ports';
export * from './radioClient';
export type {Credentials} from './session';
export * from './state';
export * from './tones';
