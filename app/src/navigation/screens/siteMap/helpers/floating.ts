export {FLOATING} from 'src/components/map';
