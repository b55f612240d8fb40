export {radio} from './radio';
export {startRadio} from './startRadio';
