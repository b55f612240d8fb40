import type {LatLng} from 'react-native-maps';

import type {Point} from '@jobsite/core/rules';

export const toLatLng = ({lat, lng}: Point): LatLng => ({latitude: lat, longitude: lng});
export const toPoint = ({latitude, longitude}: LatLng): Point => ({lat: latitude, lng: longitude});
