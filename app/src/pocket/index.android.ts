export {pocket} from './android';
