import {PixelRatio, Platform} from 'react-native';
import type {LatLng} from 'react-native-maps';

import type {Point} from '@jobsite/core/rules';

export const toLatLng = ({lat, lng}: Point): LatLng => ({latitude: lat, longitude: lng});
export const toPoint = ({latitude, longitude}: LatLng): Point => ({lat: latitude, lng: longitude});

/** Android takes a circle's stroke in the screen's pixels, and iOS in points. */
export const circleStroke = (points: number): number =>
  Platform.OS === 'android' ? points * PixelRatio.get() : points;
