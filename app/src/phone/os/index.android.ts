export {os} from './android';
