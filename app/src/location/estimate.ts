import type {Estimate} from '@jobsite/core/rules';

/** Blurry enough that the fence rules believe nothing of it. */
const UNKNOWN_ACCURACY_M = 10_000;

interface Coordinates {
  latitude: number;
  longitude: number;
  accuracy: number | null;
}

/**
 * Android gives 0 for an accuracy that it does not know, and iOS a negative one for an invalid
 * position. A receiver with no position at all says exactly 0 degrees.
 */
export function toEstimate({latitude: lat, longitude: lng, accuracy}: Coordinates): Estimate {
  const isKnown = accuracy !== null && accuracy > 0 && lat !== 0 && lng !== 0;
  return {lat, lng, accuracyM: isKnown ? accuracy : UNKNOWN_ACCURACY_M};
}
