import type {View} from 'react-native';

/** A phone gives a touch to the view that it began on. */
export function ignoreOpeningTouch(_sheet: View | null): void {}
