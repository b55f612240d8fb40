export {os} from './ios';
