export {default as MapCanvas} from './MapCanvas';
export {default as PinArt} from './art/PinArt';
export {HINDRANCES, describePin} from './describePin';
export type {Fence} from './types';
