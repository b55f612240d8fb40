export {default as MapButton} from './MapButton';
export {coveredParts} from './MapButtons';
export {type Frame, default as MapCanvas} from './MapCanvas';
export {default as LivePinArt} from './art/LivePinArt';
export {frameOf} from './art/measures';
export {describeDistance, describeEdgePin, describePin} from './describePin';
export {default as MapHint} from './MapHint';
export {FLOATING, GLASS} from './look';
export type {Fence, PlanOverlay} from './types';
