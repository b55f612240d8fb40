export {pocket as os} from 'src/pocket';
