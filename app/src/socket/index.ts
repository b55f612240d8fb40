export {serverEventReceived} from 'src/redux/serverEvents';
export {radio} from './radio';
export {startRadio} from './startRadio';
