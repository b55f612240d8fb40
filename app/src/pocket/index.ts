export {pocket} from './ios';
