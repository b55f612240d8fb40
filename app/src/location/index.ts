export {requestLocationPermission} from './permission';
export {currentFix, pretendLocation} from './source';
