/** A second tap this soon belongs to the first, whatever has come under the finger since. */
export const DOUBLE_TAP_MS = 500;
