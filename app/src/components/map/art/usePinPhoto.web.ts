/** The browser has one cache, which expo-image uses too. */
export const usePinPhoto = (uri: string | undefined): string | undefined => uri;
