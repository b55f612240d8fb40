export const GOOGLE_KEY = process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY;
export const HAS_GOOGLE_MAP = Boolean(GOOGLE_KEY);
