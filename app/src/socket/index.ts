export {serverEventReceived} from './actions';
export {radio} from './radio';
export {startRadio} from './startRadio';
