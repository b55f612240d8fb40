/** A phone's map is always Google's. */
export const HAS_GOOGLE_MAP = true;
