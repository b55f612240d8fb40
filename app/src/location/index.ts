export {refreshLocationAccess, requestLocationPermission} from './permission';
export {currentFix, pretendLocation} from './source';
